import { describe, expect, test } from 'vitest';
import { composePageText } from './pageText';
import { createCtcDecoder } from './recognition/ctcDecoder';
import { isLegibleText, mergeTextLayer } from './textLayer';

function composeLine(paddleText, tesseractText, tesseractConfidence) {
  const box = { center: { x: 0, y: 0 }, width: 100, height: 20, angle: 0 };
  const paddle = { text: paddleText, confidence: 0.95 };
  const tesseract = { text: tesseractText, confidence: tesseractConfidence };
  return composePageText([{ ...box, paddle, tesseract }]);
}

describe('the displayed text', () => {
  test('has the accents and spaces of Tesseract when the engines agree', () => {
    expect(composeLine('MullerAG', 'Müller AG', 0.5).text).toBe('Müller AG');
  });

  test('has the digits of PaddleOCR, however confident Tesseract is', () => {
    expect(composeLine('1.95', '1.55', 0.99)).toEqual({ text: '1.95', alternativeText: '1.55' });
  });

  test('does not count digits within a word as a number', () => {
    expect(composeLine('4657 Du11iken', '4657 Dulliken', 0.91).text).toBe('4657 Dulliken');
  });
});

describe('a text layer', () => {
  const recognized = { text: 'Cafe creme 4.50', alternativeText: '' };

  test('is displayed when recognition confirms it', () => {
    expect(mergeTextLayer(recognized, 'Café crème 4.50').text).toBe('Café crème 4.50');
  });

  test('is kept only for search when recognition contradicts it', () => {
    expect(mergeTextLayer(recognized, 'Cale crane 4.60')).toEqual({
      text: 'Cafe creme 4.50',
      alternativeText: expect.stringContaining('Cale crane'),
    });
  });

  test.each(['', '!"#$%&\'()*+ ,/0!"#', '5HFKQXQJ 1U 7RWDO'])('is not legible as "%s"', text => {
    expect(isLegibleText(text)).toBe(false);
  });
});

describe('CTC decoding', () => {
  const decodeCtc = createCtcDecoder(['', 'l', '中']);
  const BLANK = [1, 0, 0];
  const LETTER = [0, 1, 0];

  test('merges repeated steps unless a blank separates them', () => {
    expect(decodeCtc(Float32Array.from([LETTER, LETTER, BLANK, LETTER].flat())).text).toBe('ll');
  });

  test('emits only Latin characters', () => {
    expect(decodeCtc(Float32Array.of(0, 0.25, 0.75))).toEqual({ text: 'l', confidence: 0.25 });
  });
});
