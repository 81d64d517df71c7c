import {createProjection} from '@roostline/core/geo/projection';
import fc from 'fast-check';
import {MAX_TAIL_POINTS, createLiveTrack} from './createLiveTrack';

const {project, unproject} = createProjection({lat: 47, lon: 11});

function addPositions(track, positions) {
  positions.forEach(({motion = 'moving', ...position}) =>
    track.addSample({...unproject(position), motion}),
  );
  return track;
}

function buildWindingTrail(startIndex, endIndex) {
  return Array.from({length: endIndex - startIndex}, (_, offset) => ({
    x: Math.sin(startIndex + offset) * 15,
    y: (startIndex + offset) * 10,
  }));
}

function countLapVertices(lapCount) {
  const positions = Array.from({length: lapCount * 100}, (_, index) => {
    const radiusM = 200 + Math.sin(index * index) * 3;
    return {x: Math.sin(index * 0.0631) * radiusM, y: Math.cos(index * 0.0631) * radiusM};
  });
  const chunks = addPositions(createLiveTrack(), positions).getChunks();
  return chunks.flatMap(chunk => chunk.points).length;
}

function measureDistanceToLine(position, line) {
  const distances = line.map(project).map((to, index, vertices) => {
    const from = vertices[index - 1] ?? to;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const along = ((position.x - from.x) * dx + (position.y - from.y) * dy) / (dx * dx + dy * dy);
    const fraction = Math.min(1, Math.max(0, along || 0));
    return Math.hypot(from.x + dx * fraction - position.x, from.y + dy * fraction - position.y);
  });
  return Math.min(...distances);
}

test('the tail stays short and full chunks keep their identity', () => {
  const track = addPositions(createLiveTrack(), buildWindingTrail(0, 2000));
  const [firstChunk] = track.getChunks();
  addPositions(track, buildWindingTrail(2000, 4000));
  expect(track.getChunks()[0]).toBe(firstChunk);
  expect(track.getTail().length).toBeLessThan(MAX_TAIL_POINTS);
});

test('400 laps draw little more than 4', () => {
  expect(countLapVertices(400)).toBeLessThan(2 * countLapVertices(4));
});

test('travel with no signal is a chunk of its own', () => {
  const track = addPositions(createLiveTrack(), [
    ...buildWindingTrail(0, 10),
    {x: 0, y: 4000, motion: 'gap'},
    ...buildWindingTrail(401, 450),
  ]);
  expect(track.getChunks().map(chunk => chunk.isGap)).toEqual([false, true, false]);
});

test('every position lies within 15 m of a drawn line', () => {
  const turns = fc.array(fc.integer({min: -90, max: 90}), {minLength: 100, maxLength: 200});
  fc.assert(
    fc.property(turns, turnsDeg => {
      let [x, y, heading] = [0, 0, 0];
      const outward = turnsDeg.map(turnDeg => {
        heading += (turnDeg * Math.PI) / 180;
        return {x: (x += Math.sin(heading) * 8), y: (y += Math.cos(heading) * 8)};
      });
      const positions = [...outward, ...outward.map(p => ({x: p.x + 4, y: p.y})).reverse()];
      const track = addPositions(createLiveTrack(), positions);
      const lines = [...track.getChunks().map(chunk => chunk.points), track.getTail()];
      return positions.every(position =>
        lines.some(line => measureDistanceToLine(position, line) < 15),
      );
    }),
    {numRuns: 10},
  );
});
