import { pressButton, pressControl } from '@/testing/renderApp';
import { renderWithMoment } from '@/testing/renderMoment';

const PLACE = { lat: 52.52, lon: 13.4, label: '52.52° N, 13.40° E' };

describe('the controls on the media', () => {
  it('set the mood', async () => {
    const { getServerMoment } = await renderWithMoment();

    await pressControl('radio', 'Calm');

    expect(getServerMoment()?.mood).toBe('calm');
  });

  it('do not re-render the media', async () => {
    const { VideoPlayer } = await renderWithMoment({ mediaType: 'video' });
    VideoPlayer.mockClear();

    await pressControl('radio', 'Calm');

    expect(VideoPlayer).not.toHaveBeenCalled();
  });

  it('clear the mood', async () => {
    const { getServerMoment } = await renderWithMoment({ mood: 'calm' });

    await pressControl('radio', 'Calm');

    expect(getServerMoment()?.mood).toBeNull();
  });

  it('add the place', async () => {
    const { getServerMoment } = await renderWithMoment();

    await pressButton('Add place');

    expect(getServerMoment()?.place).toEqual(PLACE);
  });

  it('take the moment off the globe when the place is removed', async () => {
    const { getServerMoment } = await renderWithMoment({ place: PLACE, visibility: 'globe' });

    await pressButton(PLACE.label);
    await pressButton('Remove place');

    expect(getServerMoment()).toMatchObject({ place: null, visibility: 'friends' });
  });

  it('remove the weather', async () => {
    const { getServerMoment } = await renderWithMoment({
      weather: { tempC: 7.6, symbol: 'rain', fetchedAt: 0 },
    });

    await pressButton('8 °C, rain');
    await pressButton('Remove weather');

    expect(getServerMoment()?.weather).toBeNull();
  });
});
