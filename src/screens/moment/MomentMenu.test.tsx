import { screen } from '@testing-library/react-native';

import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';
import { pressButton } from '@/testing/renderApp';
import { renderMomentDetail } from '@/testing/renderMoment';

const WITH_HIDDEN_DATE = { user: { hiddenDates: [TEST_DATE] } };

async function requestDeletion() {
  await pressButton('More');
  await pressButton('Delete moment');
}

describe('an unsealed moment', () => {
  it('is deleted only after a confirmation', async () => {
    const { getServerMoment } = await renderMomentDetail();
    await requestDeletion();
    expect(getServerMoment()).not.toBeNull();

    await pressButton('Delete');

    expect(getServerMoment()).toBeNull();
  });

  it('does not leave its date hidden once it is deleted', async () => {
    const { repositories } = await renderMomentDetail({}, WITH_HIDDEN_DATE);
    await requestDeletion();

    await pressButton('Delete');

    expect(repositories.users.getUser(TEST_USER_ID).hiddenDates).toEqual([]);
  });

  it('stays hidden when its deletion arrives after midnight', async () => {
    const { advanceToSeal, repositories, setOnline } = await renderMomentDetail(
      {},
      WITH_HIDDEN_DATE,
    );
    await setOnline(false);
    await requestDeletion();
    await pressButton('Delete');
    await advanceToSeal();

    await setOnline(true);

    expect(repositories.users.getUser(TEST_USER_ID).hiddenDates).toEqual([TEST_DATE]);
  });

  it('closes the confirmation of its deletion at midnight', async () => {
    const { advanceToSeal } = await renderMomentDetail();
    await requestDeletion();

    await advanceToSeal();

    expect(screen.queryByText('Delete today’s moment?')).toBeNull();
  });
});
