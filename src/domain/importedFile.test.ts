import { decodeUrlPath, detectImportFormat, getImportDisplayName } from './importedFile';

const MHTML_HEADERS = 'From: <Saved by Blink>\r\nContent-Type: multipart/related;\r\n\r\n<html>';

describe('detectImportFormat', () => {
  it.each([
    ['zip', 'PK\x03\x04'],
    ['pdf', '%PDF-1.7'],
    ['mhtml', MHTML_HEADERS],
    ['html', '\n<!-- licence -->\n<!DOCTYPE html>'],
  ])('recognizes %s content without a usable name', (expectedFormat, text) => {
    expect(detectImportFormat(text, '1042')).toBe(expectedFormat);
  });

  it('prefers the content to a wrong extension', () => {
    expect(detectImportFormat(MHTML_HEADERS, 'page.html')).toBe('mhtml');
  });

  it('does not take a page about the PDF format for a PDF', () => {
    expect(detectImportFormat('<p>A PDF starts with %PDF-', 'notes.html')).toBe('html');
  });

  it('uses the extension, in any letter case, for text without a signature', () => {
    expect(detectImportFormat('Hello', 'NOTE.HTM')).toBe('html');
  });

  it.each([
    ['notes.txt', 'Hello'],
    ['logo.svg', '<svg><path d=""/></svg>'],
    ['photo.html', '\x89PNG\r\n\x1a\n\0\0\0'],
  ])('rejects %s', (fileName, text) => {
    expect(() => detectImportFormat(text, fileName)).toThrow('has no supported format');
  });
});

describe('decodeUrlPath', () => {
  it('keeps a stray percent sign, a plus and an ampersand', () => {
    expect(decodeUrlPath('50%%20off+R&D%C3%A9')).toBe('50% off+R&Dé');
  });
});

describe('getImportDisplayName', () => {
  it('replaces the identifier of a content provider', () => {
    expect(getImportDisplayName('msf:1042', 'zip')).toBe('Shared file.zip');
  });
});
