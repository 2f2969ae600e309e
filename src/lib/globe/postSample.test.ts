import { AppError } from '@fernday/domain';

import { createFakeGlobeRepository } from '@/testing/fakeGlobeRepository';
import { createFakeNetwork } from '@/testing/fakeNetwork';
import { buildGlobePost } from '@/testing/globePostFactory';

import { isPartialSample, subscribeToSample } from './postSample';

/** Two posts for each of the four shards. */
const SAMPLE_QUERY = { geohashes: null, maxCount: 8 };

const createObserver = () => ({ onValue: jest.fn(), onError: jest.fn() });

describe('subscribeToSample', () => {
  function subscribeToPosts(samplingKeys: number[]) {
    const globe = createFakeGlobeRepository({ media: new Map() }, createFakeNetwork());
    const posts = samplingKeys.map(samplingKey => globe.seedPost({ samplingKey }));
    const observer = createObserver();
    const unsubscribe = subscribeToSample(globe, SAMPLE_QUERY, observer);
    return { globe, posts, observer, unsubscribe };
  }

  /** No shard has a result until the test calls its observer. */
  function subscribeWithoutResults() {
    const shardObservers = [];
    const repository = {
      subscribeToPosts(_query, shardObserver) {
        shardObservers.push(shardObserver);
        return () => {};
      },
    };
    const observer = createObserver();
    subscribeToSample(repository, SAMPLE_QUERY, observer);
    return { shardObservers, observer };
  }

  it('reports the posts of all shards as one result', () => {
    const { posts, observer } = subscribeToPosts([0, 0.3, 0.6, 0.999]);

    expect(observer.onValue.mock.calls).toEqual([[posts]]);
  });

  it('limits each shard to its share of maxCount', () => {
    const { posts, observer } = subscribeToPosts([0.1, 0.11, 0.12, 0.9]);

    expect(observer.onValue).toHaveBeenLastCalledWith([posts[0], posts[1], posts[3]]);
  });

  it('reports a withdrawal from the first shard', () => {
    const { globe, posts, observer } = subscribeToPosts([0.1, 0.9]);

    globe.withdrawPost(posts[0].id);

    expect(observer.onValue).toHaveBeenLastCalledWith([posts[1]]);
  });

  it('reports nothing after unsubscribing', () => {
    const { globe, observer, unsubscribe } = subscribeToPosts([0.1]);

    unsubscribe();
    globe.seedPost({ samplingKey: 0.9 });

    expect(observer.onValue).toHaveBeenCalledTimes(1);
  });

  it('starts a shard once, after the previous one has a result', () => {
    const { shardObservers } = subscribeWithoutResults();

    shardObservers[0].onValue([]);
    shardObservers[0].onValue([]);

    expect(shardObservers).toHaveLength(2);
  });

  it('reports the failure of a later shard', () => {
    const { shardObservers, observer } = subscribeWithoutResults();
    const error = new AppError('unknown', 'The listener failed');

    shardObservers[0].onValue([]);
    shardObservers[1].onError(error);

    expect(observer.onError).toHaveBeenCalledWith(error);
  });
});

describe('isPartialSample', () => {
  it.each([
    { samplingKeys: [0.1, 0.3, 0.6, 0.9], expected: false },
    { samplingKeys: [0.6, 0.7], expected: true },
  ])('is $expected for the keys $samplingKeys', ({ samplingKeys, expected }) => {
    const posts = samplingKeys.map(samplingKey => buildGlobePost({ samplingKey }));

    expect(isPartialSample(SAMPLE_QUERY, posts)).toBe(expected);
  });
});
