import assert from "node:assert/strict";
import { it } from "node:test";
import { simplifyLine, simplifyPolygon } from "./simplifyGeometry.js";

function createCircle(radius) {
  const positions = Array.from({ length: 1000 }, (_, index) => {
    const angle = (index / 1000) * 2 * Math.PI;
    return [17 + radius * Math.cos(angle), 62 + radius * Math.sin(angle)];
  });
  return [...positions, positions[0]];
}

it("drops collinear positions and rounds the rest", () => {
  const line = [
    [17.123456, 62],
    [17.5, 62],
    [18.654321, 62],
  ];
  assert.deepEqual(simplifyLine(line), [
    [17.123, 62],
    [18.654, 62],
  ]);
});

for (const radius of [1, 0.01]) {
  it(`reduces a circle of ${radius} degrees to a closed ring of the same shape`, () => {
    const [ring] = simplifyPolygon([createCircle(radius)]);
    assert.ok(ring.length > 16 && ring.length < 70, `length is ${ring.length}`);
    assert.deepEqual(ring[0], ring.at(-1));
    for (const [lon, lat] of ring) {
      assert.ok(Math.abs(Math.hypot(lon - 17, lat - 62) / radius - 1) < 0.01);
    }
  });
}

it("keeps a narrow ring that would collapse to a line", () => {
  const ring = [
    [17, 62],
    [18, 62],
    [18, 62.001],
    [17, 62.001],
    [17, 62],
  ];
  assert.deepEqual(simplifyPolygon([ring]), [ring]);
});
