import { isCalendarDate } from '@treuva/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../app/src/components/common';
import type {
  DatePickerProps,
  Device,
  HtmlViewProps,
  KeyValueStorage,
} from '../../app/src/device/device';
import { deleteTemporaryFiles, filePicker, fileTransfer, shareFile } from './browserFiles';

const SECRET_KEY = 'secret';

const storage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeMany: keys => Promise.resolve(keys.forEach(key => localStorage.removeItem(key))),
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
};

function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const reportState = () => listener(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach(event => addEventListener(event, reportState));
  reportState();
  return () => events.forEach(event => removeEventListener(event, reportState));
}

function HtmlView({ html, label }: HtmlViewProps) {
  return <iframe title={label} sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}

function DatePicker({ title, value, minDate, maxDate, onSelect, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState<string>(value);
  const isValid = isCalendarDate(text) && text >= (minDate ?? text) && text <= (maxDate ?? text);
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        value={text}
        min={minDate}
        max={maxDate}
        onChange={event => setText(event.target.value)}
        style={{
          padding: 12,
          border: '1px solid gray',
          borderRadius: 12,
          font: '16px Inter-Regular',
        }}
      />
      <Button
        label={t('common.done')}
        disabled={!isValid}
        onPress={() => isValid && onSelect(text)}
      />
    </Sheet>
  );
}

export const browserDevice: Device = {
  storage,
  secretStorage: {
    read: () => storage.getItem(SECRET_KEY),
    write: secret => storage.setItem(SECRET_KEY, secret),
    clear: () => storage.removeMany([SECRET_KEY]),
  },
  filePicker,
  fileTransfer,
  shareFile,
  deleteTemporaryFiles,
  subscribeToNetwork,
  getLanguageTags: () => navigator.languages,
  createUuid: () => crypto.randomUUID(),
  HtmlView,
  DatePicker,
};
