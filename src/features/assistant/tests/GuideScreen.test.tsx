import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildExchange, finishReply, renderAsk } from './renderAsk';
import { buildProject } from '../../../../test/factories';
import { fillField, openTab, pressButton } from '../../../../test/renderApp';

const GST_SOURCE = 'Read the guide: GST on renovation';

it('opens a reply and its article offline after a restart', async () => {
  const { sendQuestion, setOnline, restartApp } = await renderAsk();
  await finishReply(await sendQuestion(), 'Yes.');
  await screen.findByRole('button', { name: GST_SOURCE });
  screen.unmount();
  setOnline(false);
  restartApp();
  fireEvent.press(await screen.findByText(buildProject().name));
  await openTab('Ask');

  await pressButton(GST_SOURCE);

  expect(await screen.findByText('It is 9% of the price.')).toBeOnTheScreen();
});

it("opens an article's source in the browser", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderAsk(buildExchange({ articleIds: ['gst'] }));
  await pressButton(GST_SOURCE);

  fireEvent.press(await screen.findByRole('link', { name: /Tax guide/ }));

  expect(openURL).toHaveBeenCalledWith('https://www.example.com/gst');
});

it('finds an article by a keyword', async () => {
  await renderAsk();
  await pressButton('Renovation guide');

  await fillField('Search the guide', 'Grilles');

  expect(screen.getByText('Replacing windows')).toBeOnTheScreen();
  expect(screen.queryByText('GST on renovation')).toBeNull();
});

it('lists only the articles of a chosen topic', async () => {
  await renderAsk();
  await pressButton('Renovation guide');

  fireEvent.press(await screen.findByRole('radio', { name: 'Money' }));

  expect(screen.getByText('GST on renovation')).toBeOnTheScreen();
  expect(screen.queryByText('Replacing windows')).toBeNull();
});

it('shows all articles again after a search without a match', async () => {
  await renderAsk();
  await pressButton('Renovation guide');
  await fillField('Search the guide', 'swimming');

  await pressButton('Show all articles');

  expect(screen.getByText('Replacing windows')).toBeOnTheScreen();
});

it('downloads the guide on Retry', async () => {
  const { server } = await renderAsk([], { isGuideAvailable: false });
  await pressButton('Renovation guide');
  await screen.findByText("Can't load the guide");
  server.isGuideAvailable = true;

  await pressButton('Retry');

  expect(await screen.findByText('Replacing windows')).toBeOnTheScreen();
});
