import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {writeGpx} from '@roostline/core/gpx/writeGpx';
import {runSteps} from '@roostline/core/steps/steps';
import {buildTrack} from '../test/support/trackBuilder';

const directory = mkdtempSync(path.join(tmpdir(), 'roostline-analyse-'));
afterAll(() => rmSync(directory, {recursive: true}));

test('prints one JSON line per file and goes on after a bad one', () => {
  const {points} = buildTrack().ride(300).halt(120).ride(200).turn(180).ride(500);
  writeFileSync(path.join(directory, 'notes.txt'), 'Fuel at the pass');
  for (const kind of ['ride', 'route']) {
    writeFileSync(
      path.join(directory, `${kind}.gpx`),
      runSteps(writeGpx({kind, name: 'Ridge', points})),
    );
  }

  const output = execFileSync(
    process.execPath,
    [
      '--import',
      'tsx',
      path.join(__dirname, 'analyse.ts'),
      'missing.gpx',
      'notes.txt',
      'ride.gpx',
      'route.gpx',
    ],
    {encoding: 'utf8', env: {...process.env, INIT_CWD: directory}},
  );

  expect(
    output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    {file: 'missing.gpx', error: expect.stringContaining("can't be found")},
    {file: 'notes.txt', error: expect.stringContaining('not a GPX file')},
    {
      kind: 'ride',
      name: 'Ridge',
      movingSec: 100,
      totalSec: 220,
      events: [
        {kind: 'stop', at: '2026-05-03T08:00:30.000Z', durationSec: 120},
        {kind: 'turnaround'},
      ],
      laps: [],
    },
    {kind: 'route', name: 'Ridge', distanceM: 1000, ascentM: 0, isLoop: true},
  ]);
});
