import { describe, expect, it, jest } from '@jest/globals';
import { PermissionDeniedError } from '../src/device/device';
import {
  isTemporaryEntry,
  sanitizeFileName,
  toFilePath,
  toFileUri,
} from '../src/device/native/fileNames';
import { cancelWhenIdle } from '../src/device/native/idleTimeout';
import { parsePhotoResponse } from '../src/device/native/photoResponse';
import { parseAttachmentHeaders, parseJsonBody } from '../src/device/native/transferResponse';

describe('file names', () => {
  it.each([
    ['Büro Zürich.pdf', 'Büro Zürich.pdf'],
    ['Mu\u0308ller.pdf', 'Müller.pdf'],
    ['Offerte "Süd"\r\n.pdf', 'Offerte -Süd---.pdf'],
    ['2027/01.pdf', '2027-01.pdf'],
    ['..', 'file'],
    ['', 'file'],
  ])('sanitizes %j to %j', (name, expected) => {
    expect(sanitizeFileName(name)).toBe(expected);
  });

  it('shortens a name to 255 decomposed bytes and keeps its extension', () => {
    expect(sanitizeFileName(`${'ü'.repeat(200)}.pdf`)).toBe(`${'ü'.repeat(83)}.pdf`);
  });

  it('decodes the URI of a picked file', () => {
    expect(toFilePath('file:///cache/B%C3%BCro%208.1%25.pdf')).toBe('/cache/Büro 8.1%.pdf');
  });

  it('encodes the characters that would end the path of a URI', () => {
    expect(toFileUri('/cache/Beleg #4 8%.pdf')).toBe('file:///cache/Beleg%20%234%208%25.pdf');
  });

  it.each([
    ['0B7E2C6A-55D1-4F0B-9C58-3A1D2E4F6A7B', true],
    ['rn_image_picker_lib_temp_0b7e2c6a-55d1-4f0b-9c58-3a1d2e4f6a7b.jpg', true],
    ['WebView', false],
  ])('classifies the cache entry %s as temporary: %s', (entryName, expected) => {
    expect(isTemporaryEntry(entryName)).toBe(expected);
  });
});

describe('photo picker responses', () => {
  const pickedAt = new Date('2027-01-07T13:05:00Z');

  it('returns no photos after a cancel', () => {
    expect(parsePhotoResponse({ didCancel: true }, pickedAt)).toEqual([]);
  });

  it('throws PermissionDeniedError for a denied permission', () => {
    expect(() => parsePhotoResponse({ errorCode: 'permission' }, pickedAt)).toThrow(
      PermissionDeniedError,
    );
  });

  it('throws for any other error code', () => {
    expect(() => parsePhotoResponse({ errorCode: 'camera_unavailable' }, pickedAt)).toThrow(
      'camera_unavailable',
    );
  });

  it('names photos by time and index', () => {
    const assets = [
      { uri: 'file:///tmp/a.jpg', type: 'image/jpg' },
      { uri: 'file:///tmp/b.png', type: 'image/png' },
    ];
    expect(parsePhotoResponse({ assets }, pickedAt)).toEqual([
      { path: '/tmp/a.jpg', name: 'Scan 07.01.2027, 14.05.jpg', mimeType: 'image/jpeg' },
      { path: '/tmp/b.png', name: 'Scan 07.01.2027, 14.05 (2).png', mimeType: 'image/png' },
    ]);
  });
});

describe('transfer responses', () => {
  it('reads the name and type of an attachment, whatever the case of the header names', () => {
    const headers = {
      'content-disposition': `attachment; filename="B?ro.csv"; filename*=UTF-8''B%C3%BCro.csv`,
      'Content-Type': 'text/csv; charset=utf-8',
    };
    expect(parseAttachmentHeaders(headers)).toEqual({ name: 'Büro.csv', mimeType: 'text/csv' });
  });

  it('rejects a page that is not an attachment', () => {
    expect(() => parseAttachmentHeaders({ 'Content-Type': 'text/html' })).toThrow(
      'Content-Disposition',
    );
  });

  it('parses an HTML error page as null', () => {
    expect(parseJsonBody('<h1>502 Bad Gateway</h1>')).toBeNull();
  });
});

describe('idle timeout', () => {
  jest.useFakeTimers();

  function startTask(timeoutMs) {
    let complete;
    const task = Object.assign(new Promise(resolve => (complete = resolve)), {
      isCancelled: false,
      cancel: () => (task.isCancelled = true),
    });
    return { task, complete, reportProgress: cancelWhenIdle(task, timeoutMs) };
  }

  it('cancels a transfer that makes no progress', () => {
    const { task } = startTask(1000);
    jest.advanceTimersByTime(1000);
    expect(task.isCancelled).toBe(true);
  });

  it('lets a slow transfer run while it makes progress', () => {
    const { task, reportProgress } = startTask(1000);
    jest.advanceTimersByTime(900);
    reportProgress();
    jest.advanceTimersByTime(900);
    expect(task.isCancelled).toBe(false);
  });

  it('does not cancel a completed transfer', async () => {
    const { task, complete } = startTask(1000);
    complete();
    await jest.advanceTimersByTimeAsync(1000);
    expect(task.isCancelled).toBe(false);
  });
});
