import fc from 'fast-check';
import {generateTrail} from '../../dev/rides/generatePaths';
import {simulateRide} from '../../dev/rides/simulateRide';
import {TRACK_ORIGIN, TRACK_START_T, analysePoints} from '../../test/support/trackBuilder';
import {runSteps} from '../steps/steps';
import {GpxError, MAX_GPX_BYTES} from './gpxError';
import {readGpx} from './readGpx';
import {writeGpx} from './writeGpx';

const readText = (text, encoding = 'utf8') => runSteps(readGpx(Buffer.from(text, encoding)));
const readBack = item => readText(runSteps(writeGpx(item)))[0];
const wrapInGpx = content => `<?xml version="1.0"?>\n<gpx version="1.1">\n${content}\n</gpx>\n`;
const wrapInTrack = (...segments) =>
  `<trk><name>Süd</name>${segments.map(points => `<trkseg>${points}</trkseg>`).join('')}</trk>`;

function formatPoints(...seconds) {
  return seconds
    .map(
      second =>
        `<trkpt lat="46.5" lon="11.3"><ele>500.5</ele><time>2026-05-03T08:00:${second}Z</time></trkpt>\n`,
    )
    .join('');
}

function readSeconds(...segments) {
  const [{points}] = readText(wrapInGpx(wrapInTrack(...segments)));
  return points.map(({t, segment}) => `${segment}:${(t - TRACK_START_T) / 1000}`);
}

const RIDE = wrapInGpx(wrapInTrack(formatPoints(10, 11)));
const ROUTE_ELEMENT =
  '<rte><rtept lat="1" lon="2"><name>Start</name></rtept><rtept lat="3" lon="4"/></rte>';

describe('the same ride as other programs write it', () => {
  test.each([
    ['a byte order mark', `\uFEFF${RIDE}`],
    ['CRLF and padded values', RIDE.replaceAll('>', '>\r\n\t').replaceAll('"46.5"', '" 46.5 "')],
    ['single quotes', RIDE.replaceAll('"', "'")],
    ['a namespace prefix', RIDE.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['upper-case names', RIDE.replace(/<\/?\w+|l\w\w=/g, name => name.toUpperCase())],
    ['decimal commas', RIDE.replace(/(\d)\.(\d)/g, '$1,$2')],
    ['exponents', RIDE.replaceAll('46.5', '4.65E1')],
    ['times with no zone', RIDE.replaceAll('Z<', '<')],
    ['times with a space', RIDE.replaceAll('03T', '03 ')],
    ['times with seven decimals', RIDE.replaceAll('Z<', '.0000004Z<')],
    ['a name in CDATA', RIDE.replace('Süd', '<![CDATA[Süd]]>')],
    ['a character reference', RIDE.replace('ü', '&#252;')],
    ['a point in a comment', RIDE.replace('<trkseg>', `<trkseg><!-- ${formatPoints('05')} -->`)],
    ['no trkseg', RIDE.replace(/<\/?trkseg>/g, '')],
    ['a link in each point', RIDE.replaceAll('<ele>', '<link href="a"><text>b</text></link><ele>')],
    [
      'a line style',
      RIDE.replace('<trkseg>', '<extensions><style><name>red</name></style></extensions><trkseg>'),
    ],
  ])('with %s', (_, text) => {
    expect(readText(text)).toEqual(readText(RIDE));
  });

  test('in UTF-16', () => {
    expect(readText(`\uFEFF${RIDE}`, 'utf16le')).toEqual(readText(RIDE));
  });

  test.each(['+02:00', '+0200', '+02'])('in local time at %s', offset => {
    const text = RIDE.replaceAll('T08', 'T10').replaceAll('Z<', `${offset}<`);
    expect(readText(text)).toEqual([{...readText(RIDE)[0], utcOffsetMin: 120}]);
  });
});

describe('track points', () => {
  test('carry position, elevation and time', () => {
    expect(readText(RIDE)[0].points[0]).toEqual({
      lat: 46.5,
      lon: 11.3,
      ele: 500.5,
      t: TRACK_START_T + 10_000,
      segment: 0,
    });
  });

  test.each([
    '<speed>7.5</speed><extensions><accuracy>4</accuracy></extensions>',
    '<extensions><speed>7.5</speed><hAcc>4</hAcc></extensions>',
    '<extensions><a:TrackPointExtension><a:speed>7.5</a:speed></a:TrackPointExtension><b:accuracy_horizontal>4</b:accuracy_horizontal></extensions>',
  ])('carry speed and accuracy from %s', fields => {
    const [{points}] = readText(RIDE.replace('</time>', `</time>${fields}`));
    expect(points[0]).toMatchObject({speedMps: 7.5, accuracyM: 4});
  });

  test('are numbered by segment in time order, without empty segments', () => {
    expect(readSeconds(formatPoints(20, 21), '', formatPoints(10))).toEqual([
      '0:10',
      '1:20',
      '1:21',
    ]);
  });

  test('are kept after a run of times from the future', () => {
    expect(readSeconds(formatPoints(20, 58, 59, 21, 22))).toEqual(['0:20', '0:21', '0:22']);
  });

  test('are dropped where a time repeats, goes back or leaps ahead', () => {
    expect(readSeconds(formatPoints(20, 20, 21, 10, 22, 59, 23))).toEqual([
      '0:20',
      '0:21',
      '0:22',
      '0:23',
    ]);
  });

  test('start a new segment after a night without any', () => {
    const later = formatPoints(10, 11).replaceAll('05-03', '05-05');
    expect(readSeconds(formatPoints(10, 11) + later)).toEqual([
      '0:10',
      '0:11',
      '1:172810',
      '1:172811',
    ]);
  });
});

describe('rides and routes', () => {
  test('rides come first', () => {
    const items = readText(wrapInGpx(ROUTE_ELEMENT + wrapInTrack(formatPoints(10, 11))));
    expect(items).toMatchObject([
      {kind: 'ride', name: 'Süd'},
      {kind: 'route', name: ''},
    ]);
  });

  test.each([
    ['no times', RIDE.replace(/<time>.*?<\/time>/g, '')],
    ['one time throughout', RIDE.replace(':11Z', ':10Z')],
    ["a planner's times from 1970", RIDE.replaceAll('2026', '1970')],
  ])('a track with %s is a route', (_, text) => {
    expect(readText(text)).toEqual([
      {kind: 'route', name: 'Süd', points: Array(2).fill({lat: 46.5, lon: 11.3, ele: 500.5})},
    ]);
  });

  test("an unnamed route takes the file's name, not its author's", () => {
    const metadata = '<metadata><author><name>Sam</name></author><name>Ridge</name></metadata>';
    expect(readText(wrapInGpx(metadata + ROUTE_ELEMENT))[0].name).toBe('Ridge');
  });

  test('a Garmin route follows its hidden shaping points', () => {
    const route = ROUTE_ELEMENT.replace(
      '</rtept>',
      '<extensions><x:RoutePointExtension><x:rpt lat="2" lon="3"/></x:RoutePointExtension></extensions></rtept>',
    );
    expect(readText(wrapInGpx(route))[0].points.map(point => point.lat)).toEqual([1, 2, 3]);
  });

  test('a bare ampersand in a name is kept', () => {
    expect(readText(RIDE.replace('Süd', 'Mud & rocks'))[0].name).toBe('Mud & rocks');
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'not a GPX file'],
    ['KML', '<?xml version="1.0"?><kml><Placemark/></kml>', 'not a GPX file'],
    ['only waypoints', wrapInGpx('<wpt lat="1" lon="2"/>'), 'only waypoints'],
    ['an empty track', wrapInGpx(wrapInTrack('')), 'no points'],
    ['an empty root', '<gpx version="1.1"/>', 'no points'],
    ['one point', wrapInGpx(wrapInTrack(formatPoints(10))), 'only one point'],
    ['latitudes past the pole', RIDE.replaceAll('46.5', '146.5'), 'latitude and longitude'],
    ['ambiguous dates', RIDE.replaceAll('2026-05-03T', '03/05/2026 '), '"03/05/2026 08:00:10Z"'],
    ['a missing end tag', RIDE.replace('</ele>', ''), 'damaged'],
    ['an unclosed style', RIDE.replace('<ele>', '<style><ele>'), 'damaged'],
    ['an unclosed quote', wrapInGpx('<wpt lat="1/>'), 'damaged'],
    ['endless nesting', wrapInGpx('<a>'.repeat(100_000)), 'damaged'],
    [
      'a cut after an empty extension',
      '<gpx><rte><rtept lat="1" lon="2"><gpxx:rpt lat="1" lon="3"/></rtept>',
      'cut short',
    ],
  ])('%s', (_, text, message) => {
    expect(() => readText(text)).toThrow(GpxError);
    expect(() => readText(text)).toThrow(message);
  });

  test('a file cut at any length says so', () => {
    for (let length = RIDE.indexOf('version="1.1"'); length < RIDE.trimEnd().length; length += 1) {
      expect(() => readText(RIDE.slice(0, length))).toThrow('cut short');
    }
  });

  test('a file over 50 MB says so', () => {
    expect(() => runSteps(readGpx(new Uint8Array(MAX_GPX_BYTES + 1)))).toThrow('over 50 MB');
  });

  test('a file with any part missing is read or refused with a message', () => {
    fc.assert(
      fc.property(fc.nat(RIDE.length), fc.nat(40), (start, length) => {
        try {
          return readText(RIDE.slice(0, start) + RIDE.slice(start + length)).length > 0;
        } catch (error) {
          return error instanceof GpxError;
        }
      }),
      {numRuns: 1000},
    );
  });
});

describe('export then import', () => {
  test('gives the same points and figures', () => {
    fc.assert(
      fc.property(fc.nat(10_000), fc.boolean(), (seed, hasSpeed) => {
        const path = generateTrail(TRACK_ORIGIN, 3000, seed);
        const ride = simulateRide({
          path,
          seed,
          startT: TRACK_START_T + 123,
          style: 'trail',
          reception: 'forest',
          hasSpeed,
        });
        const points = ride.points.map((point, index) => ({
          ...point,
          segment: Math.floor(index / 100),
        }));

        const imported = readBack({kind: 'ride', name: 'Ridge', points});

        expect(imported.points).toEqual(points);
        expect(analysePoints(imported.points).totals).toEqual(analysePoints(points).totals);
      }),
      {numRuns: 15},
    );
  });

  const routePoints = [
    {lat: 1e-7, lon: -179.9999999, ele: 0},
    {lat: -0.5, lon: 180},
  ];

  test('gives the same route', () => {
    const route = {kind: 'route', name: 'Ridge', points: routePoints};
    expect(readBack(route)).toEqual(route);
  });

  test.each(['</name></rte><b>', 'Mud &amp; "rocks"', ']]> <!--', '峠 🏍️', ''])(
    'keeps the name %p as text',
    name => {
      expect(readBack({kind: 'route', name, points: routePoints}).name).toBe(name);
    },
  );
});
