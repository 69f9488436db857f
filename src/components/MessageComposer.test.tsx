import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { MessageComposer } from './MessageComposer';

async function sendText(text: string, onSend = jest.fn()) {
  renderScreen(() => <MessageComposer placeholder="Message" maxLength={10} onSend={onSend} />);
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  return onSend;
}

test('text is sent trimmed', async () => {
  expect(await sendText(' Hello ')).toHaveBeenCalledWith('Hello');
});

test('sending clears the input', async () => {
  await sendText('Hello');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a failed send restores the text', async () => {
  await sendText('Hello', jest.fn().mockRejectedValue(new Error('request failed')));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test.each([
  ['blank', '  '],
  ['oversized', 'More than ten'],
])('%s text is not sent', async (_name, text) => {
  expect(await sendText(text)).not.toHaveBeenCalled();
});
