// The emulator runs any query, while production refuses one without an index. Jest loads this file
// before every backend test file, so any test that runs such a query fails.
import indexConfig from '../../../../firestore.indexes.json';
import { hasIndex } from './hasIndex';
import { recordedQueries, startQueryRecording } from './recordQueries';

startQueryRecording();

afterEach(() => {
  const query = recordedQueries.splice(0).find(item => !hasIndex(indexConfig, item));
  if (query) {
    throw new Error(`firestore.indexes.json has no index for the query ${JSON.stringify(query)}`);
  }
});
