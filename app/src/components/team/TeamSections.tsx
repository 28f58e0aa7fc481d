import type { TeamMember } from '@treuva/domain/contract/team';
import { ROLES } from '@treuva/domain/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup, Section } from '../common';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

export function TeamSections({ team }: { team: TeamMember[] }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = team.find(({ id }) => id === selectedId);
  const sortedTeam = ROLES.flatMap(role => team.filter(member => member.role === role));

  function renderSection(status: 'active' | 'invited') {
    const members = sortedTeam.filter(member => member.status === status);
    if (members.length === 0) return null;
    return (
      <Section title={t(`team.sections.${status}`)}>
        <RowGroup>
          {members.map(member => (
            <MemberRow key={member.id} member={member} onPress={() => setSelectedId(member.id)} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <>
      {renderSection('active')}
      {team.length === 1 && <Notice message={t('team.alone')} />}
      {renderSection('invited')}
      <Section title={t('team.sections.roles')}>
        <RowGroup>
          {ROLES.map(role => (
            <ListRow
              key={role}
              title={t(`team.roles.${role}`)}
              subtitle={t(`team.roleDescriptions.${role}`)}
            />
          ))}
        </RowGroup>
      </Section>
      {selectedMember && (
        <MemberSheet member={selectedMember} team={team} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
