import { toSafeFileName } from './fileNames';

describe('toSafeFileName', () => {
  it('removes path separators', () => {
    expect(toSafeFileName('../reports\\q1.pdf')).toBe('_reports_q1.pdf');
  });

  it('names a file whose name has only dots', () => {
    expect(toSafeFileName('..')).toBe('attachment');
  });

  it('keeps the extension of a long name', () => {
    expect(toSafeFileName(`${'é'.repeat(300)}.xlsx`)).toMatch(/^é{55}\.xlsx$/);
  });
});
