import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fitAlignedBoxes } from './alignBoxes';
import { cropBox } from './cropBox';
import { findPrincipalAngle, rotatePoint } from './points';
import { groupIntoRows } from './readingOrder';
import { fitBox, reverseBox } from './textBox';
import { findTextRegions } from './textRegions';

/** Returns a grid of points that fills a rectangle around the origin. */
function createRectangle(width, height, angle) {
  return Array.from({ length: (width + 1) * (height + 1) }, (_, index) => {
    const x = (index % (width + 1)) - width / 2;
    const y = Math.floor(index / (width + 1)) - height / 2;
    return rotatePoint({ x, y }, angle);
  });
}

/** Each digit is a probability in tenths. */
function createMap(rows) {
  const probabilities = Float32Array.from(rows.join(''), digit => digit / 10);
  return { probabilities, width: rows[0].length, height: rows.length };
}

describe('text regions', () => {
  test('regions at opposite edges stay separate', () => {
    const regions = findTextRegions(createMap(['999909999', '999909999', '999909999']));
    expect(regions.map(points => points.length)).toEqual([12, 12]);
  });

  test('faint regions and specks are dropped', () => {
    expect(findTextRegions(createMap(['444409', '444400', '444400']))).toEqual([]);
  });
});

describe('boxes', () => {
  test('a fitted box recovers a rectangle at any angle', () => {
    const property = fc.property(fc.integer({ min: -89, max: 89 }), degrees => {
      const angle = (degrees * Math.PI) / 180;
      const points = createRectangle(40, 6, angle);
      expect(fitBox(points, findPrincipalAngle(points))).toMatchObject({
        width: expect.closeTo(40),
        height: expect.closeTo(6),
        angle: expect.closeTo(angle),
      });
    });
    fc.assert(property, { seed: 1 });
  });

  test('a single tall digit takes the direction of the page', () => {
    const [, digit] = fitAlignedBoxes([createRectangle(100, 6, 0), createRectangle(3, 8, 0)]);
    expect(digit.angle).toBeCloseTo(0);
  });

  test('lines on either side of the vertical point the same way', () => {
    const regions = [1.55, 1.59].map(angle => createRectangle(100, 6, angle));
    const [first, second] = fitAlignedBoxes(regions);
    expect(Math.cos(first.angle - second.angle)).toBeCloseTo(1);
  });
});

describe('crops', () => {
  const image = { pixels: Uint8Array.of(10, 20, 30, 40, 50, 60, 70, 80), width: 4, height: 2 };
  const box = { center: { x: 2, y: 1 }, width: 4, height: 2, angle: 0 };

  test('an upright box is copied unchanged', () => {
    expect(cropBox(image, box, 2)).toEqual(image);
  });

  test('a reversed box is rotated by 180 degrees', () => {
    expect(cropBox(image, reverseBox(box), 2).pixels).toEqual(image.pixels.toReversed());
  });

  test('scaling down averages the pixels', () => {
    expect([...cropBox(image, box, 1).pixels]).toEqual([35, 55]);
  });
});

describe('reading order', () => {
  const cells = [
    { text: '9.80', x: 380, y: 30, width: 40 },
    { text: 'Kaffee', x: 60, y: 0, width: 120 },
    { text: 'Total', x: 50, y: 30, width: 100 },
    { text: '4.90', x: 380, y: 0, width: 40 },
  ];

  test('a label stays with its amount at any rotation of the page', () => {
    const property = fc.property(fc.nat(359), degrees => {
      const angle = (degrees * Math.PI) / 180;
      const boxes = cells.map(cell => ({
        ...cell,
        center: rotatePoint(cell, angle),
        height: 24,
        angle,
      }));
      expect(groupIntoRows(boxes).map(row => row.map(box => box.text))).toEqual([
        ['Kaffee', '4.90'],
        ['Total', '9.80'],
      ]);
    });
    fc.assert(property, { seed: 2 });
  });
});
