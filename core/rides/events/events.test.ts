import {analysePoints, buildTrack, expectWithin} from '../../../test/support/trackBuilder';
import {measureDistanceM, movePoint} from '../../geo/distance';
import {summarizeLaps} from '../lapSummary';

describe('stops', () => {
  const findStops = track => analysePoints(track.points).stops;

  test.each([
    [59, []],
    [60, [{durationSec: 60, distanceM: 500}]],
  ])('a halt of %i s gives %j', (durationSec, expected) => {
    expect(findStops(buildTrack().ride(500).halt(durationSec).ride(500))).toMatchObject(expected);
  });

  test.each([
    [59, []],
    [61, [{durationSec: 61}]],
  ])('a halt of %i s at walking pace gives %j', (durationSec, expected) => {
    const track = buildTrack().ride(200, {kph: 4}).halt(durationSec).ride(200, {kph: 4});
    expect(findStops(track)).toMatchObject(expected);
  });

  test('halts at the start and the end count', () => {
    expect(findStops(buildTrack().halt(90).ride(500).halt(120))).toMatchObject([
      {durationSec: 90},
      {durationSec: 120},
    ]);
  });

  test('pushing the bike 5 m does not split a stop', () => {
    const track = buildTrack().ride(500).halt(50).ride(5, {kph: 3.6}).halt(50).ride(500);
    expect(findStops(track)).toMatchObject([{durationSec: 105}]);
  });

  test('a rock section at 4 km/h is not a stop', () => {
    expect(findStops(buildTrack().ride(500).ride(200, {kph: 4}).ride(500))).toEqual([]);
  });

  test('two short halts on either side of a pause are not a stop', () => {
    expect(findStops(buildTrack().ride(500).halt(40).pause(600).halt(40).ride(500))).toEqual([]);
  });
});

describe('turnarounds', () => {
  const findTurnarounds = track => analysePoints(track.points).turnarounds;

  test('500 m out and back gives one marker at the far end', () => {
    const track = buildTrack().ride(500).turn(180).ride(500);
    const turnarounds = findTurnarounds(track);
    expect(turnarounds).toHaveLength(1);
    expect(measureDistanceM(turnarounds[0], track.points[50])).toBeLessThan(10);
  });

  test('a dead end reports its length and the time out and back, with the halt at its end', () => {
    const track = buildTrack()
      .ride(1000)
      .turn(90)
      .ride(300)
      .halt(45)
      .turn(180)
      .ride(300)
      .turn(90)
      .ride(1000);
    const [turnaround] = findTurnarounds(track);
    expectWithin(turnaround.retracedM, 300, 10);
    expectWithin(turnaround.durationSec, 105, 3);
  });

  test.each([4, 90])('500 m out and back at %i km/h gives one', kph => {
    expect(findTurnarounds(buildTrack().ride(500, {kph}).turn(180).ride(500, {kph}))).toHaveLength(
      1,
    );
  });

  test.each([
    [90, 0],
    [110, 1],
  ])('a walk that ends after going back %i m gives %i', (retraceM, count) => {
    const track = buildTrack().ride(507, {kph: 4}).turn(180).ride(retraceM, {kph: 4});
    expect(findTurnarounds(track)).toHaveLength(count);
  });

  test.each([
    [90, 0],
    [110, 1],
  ])('going back %i m gives %i', (retraceM, count) => {
    const track = buildTrack().ride(500).turn(180).ride(retraceM).turn(90).ride(500);
    expect(findTurnarounds(track)).toHaveLength(count);
  });

  test.each([
    [20, 1],
    [40, 0],
  ])('coming back on level ground %i m to the side gives %i', (widthM, count) => {
    expect(findTurnarounds(buildTrack().ride(300).rideHairpin(widthM).ride(300))).toHaveLength(
      count,
    );
  });

  test('a switchback whose legs draw apart in height is not one', () => {
    const gradient = 0.08;
    expect(
      findTurnarounds(
        buildTrack().ride(300, {gradient}).rideHairpin(15, gradient).ride(300, {gradient}),
      ),
    ).toEqual([]);
  });

  test('giving up on a climb is one', () => {
    const track = buildTrack()
      .ride(300, {gradient: 0.2})
      .rideHairpin(4)
      .ride(300, {gradient: -0.2});
    expect(findTurnarounds(track)).toHaveLength(1);
  });

  test('the hairpins of a circuit are not', () => {
    const track = buildTrack();
    for (let lap = 0; lap < 3; lap += 1) {
      track
        .ride(400)
        .rideHairpin(20)
        .ride(200)
        .turn(-90)
        .ride(200)
        .turn(90)
        .ride(300)
        .turn(90)
        .ride(220)
        .turn(90)
        .ride(100);
    }
    expect(analysePoints(track.points)).toMatchObject({turnarounds: [], laps: [{}, {}, {}]});
  });

  test('one line ridden out and back three times gives five, and no laps', () => {
    const track = buildTrack();
    for (let pass = 0; pass < 6; pass += 1) {
      track.ride(600).rideHairpin(4);
    }
    const {turnarounds, laps} = analysePoints(track.points);
    expect(turnarounds).toHaveLength(5);
    expect(laps).toEqual([]);
  });
});

describe('laps', () => {
  const rideLaps = (track, count, kph = 36) =>
    track.ride(1000 * count, {kph, turnDeg: 360 * count});
  const visitPaddock = track => track.turn(-90).ride(300).halt(600).turn(180).ride(300).turn(-90);

  function expectLapTimes(track, expectedSecs, toleranceSec = 0.5) {
    const {laps} = analysePoints(track.points);
    expect(laps).toHaveLength(expectedSecs.length);
    laps.forEach((lap, index) => expectWithin(lap.durationSec, expectedSecs[index], toleranceSec));
  }

  test('one loop is no lap', () => {
    expect(analysePoints(rideLaps(buildTrack(), 1.3).points).laps).toEqual([]);
  });

  test('crossing times are interpolated between fixes', () => {
    expectLapTimes(rideLaps(buildTrack(), 4, 3600 / 90.25), Array(4).fill(90.25), 0.05);
  });

  test('the way to and from the circuit is left out', () => {
    const track = rideLaps(buildTrack().ride(730).turn(-90), 2).turn(-90).ride(730);
    expectLapTimes(track, [100, 100]);
  });

  test.each([1, 3])('two sessions of %i with a trip to the paddock between them', count => {
    const track = rideLaps(visitPaddock(rideLaps(buildTrack(), count)), count);
    expectLapTimes(track, Array(2 * count).fill(100));
  });

  test('equal sessions that start in the paddock are not laps themselves', () => {
    const track = buildTrack().ride(300).turn(-90);
    for (let session = 0; session < 3; session += 1) {
      visitPaddock(rideLaps(track, 2));
    }
    expectLapTimes(track, Array(6).fill(100));
  });

  test.each(['halt', 'pause'])('a 10 min %s at the line is in no lap', rest => {
    expectLapTimes(rideLaps(rideLaps(buildTrack(), 2)[rest](600), 2), Array(4).fill(100));
  });

  test('a short wait at the line is in no lap', () => {
    expectLapTimes(rideLaps(rideLaps(buildTrack(), 2).halt(30), 2), Array(4).fill(100));
  });

  test('a paddock 50 m from the track costs no lap', () => {
    const track = buildTrack().ride(50).turn(-90);
    for (let session = 0; session < 2; session += 1) {
      rideLaps(track, 3).turn(-20).ride(50).halt(600).turn(180).ride(50).turn(-160);
    }
    expectLapTimes(track, Array(6).fill(100), 1);
  });

  test('a last lap that drift ends 20 m short of the line counts', () => {
    const track = buildTrack();
    for (let side = 0; side < 8; side += 1) {
      track.ride(side === 7 ? 230 : 250).turn(90);
    }
    expect(analysePoints(track.points).laps).toHaveLength(2);
  });

  test('a pit lane 20 m beside the line costs no lap', () => {
    const points = rideLaps(buildTrack(), 4).points.map((point, second) => ({
      ...point,
      ...movePoint(point, Math.max(0, 20 - Math.abs(second - 200)), 270),
    }));
    expectLapTimes({points}, Array(4).fill(100));
  });

  test('a lane 24 m from the line in the same direction does not end a lap', () => {
    const track = buildTrack();
    for (let lap = 0; lap < 3; lap += 1) {
      track.ride(100).rideHairpin(12).ride(100).ride(19, {kph: 15, turnDeg: -180}).ride(300);
      track.turn(-90).ride(224).turn(-90).ride(400).turn(-90).ride(200).turn(-90).ride(100);
    }
    expectLapTimes(track, [152, 152, 152]);
  });

  test('a fall during a lap is in its time', () => {
    expectLapTimes(rideLaps(rideLaps(buildTrack(), 1.5).halt(70), 1.5), [100, 170, 100]);
  });

  test('a lap with a long break beside the track is left out', () => {
    expectLapTimes(rideLaps(rideLaps(buildTrack(), 1.5).halt(900), 1.5), [100, 100]);
  });

  test('a figure of eight is one lap', () => {
    const track = buildTrack();
    for (let lap = 0; lap < 3; lap += 1) {
      track.ride(200).ride(470, {turnDeg: 270}).ride(200).ride(470, {turnDeg: -270});
    }
    expectLapTimes(track, [134, 134, 134]);
  });

  test('two circuits in one ride both have laps', () => {
    const track = rideLaps(buildTrack(), 2)
      .turn(-90)
      .ride(2000)
      .turn(-90)
      .ride(1800, {turnDeg: 3 * 360});
    expectLapTimes(track, [100, 100, 60, 60, 60]);
  });

  test('the summary gives best, average and spread', () => {
    const laps = [104, 100, 111].map(durationSec => ({durationSec}));
    expect(summarizeLaps(laps)).toEqual({
      bestIndex: 1,
      bestSec: 100,
      averageSec: 105,
      spreadSec: 11,
    });
  });
});
