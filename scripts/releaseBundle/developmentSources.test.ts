import { findDevelopmentSources } from './developmentSources';

const PROJECT_ROOT = '/home/dev/fernday';

it.each([
  'dev/fakePush.ts',
  'src/testing/fakeClock.ts',
  'src/lib/sync/testing/setUp.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', source => {
  expect(findDevelopmentSources([`${PROJECT_ROOT}/${source}`], PROJECT_ROOT)).toEqual([source]);
});

it.each(['index.js', 'src/app/App.tsx', 'node_modules/library/dev/index.js'])(
  'allows %s',
  source => {
    expect(findDevelopmentSources([`${PROJECT_ROOT}/${source}`], PROJECT_ROOT)).toEqual([]);
  },
);
