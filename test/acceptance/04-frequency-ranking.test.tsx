import {
  getSuggestions,
  renderKeyboard,
  tapDigits,
  tapSuggestion,
} from '../support/keyboard';

jest.useFakeTimers();

test('the second candidate comes first after it has been picked three times', async () => {
  await renderKeyboard({ languages: ['en'] });
  tapDigits('4663');
  const [, secondCandidate] = getSuggestions();

  for (let pickCount = 0; pickCount < 3; pickCount++) {
    tapSuggestion(secondCandidate);
    tapDigits('4663');
  }

  expect(getSuggestions()[0]).toBe(secondCandidate);
});
