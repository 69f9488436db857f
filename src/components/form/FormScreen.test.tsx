import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as z from 'zod';

import { client } from '@/api/generated/client.gen';
import { useStackNavigation } from '@/navigation/stack';
import { apiMock, getRequestBodies, renderScreen } from '@/testing';

import { FormScreen, FormTextField, useZodForm } from '.';
import { Header } from '../Header';

const schema = z.object({ message: z.string().min(20).max(500), website: z.url().optional() });
const VALID_MESSAGE = 'Twenty characters or more';

function NoteForm() {
  const navigation = useStackNavigation();
  const form = useZodForm(schema, { message: '', website: '' });

  async function saveNote(body: z.output<typeof schema>) {
    await client.instance.post('/notes', body);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} header={<Header back title="Note" />} submitLabel="Save" onSubmit={saveNote}>
      <FormTextField form={form} name="message" label="Message" multiline />
      <FormTextField form={form} name="website" label="Website" />
    </FormScreen>
  );
}

async function renderWithMessage(message: string) {
  const result = renderScreen(NoteForm);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), message));
  return result;
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(() => {
  apiMock.onPost('/notes').reply(204);
});

describe('validation', () => {
  test('text is submitted trimmed', async () => {
    await renderWithMessage(`  ${VALID_MESSAGE}\n`);
    await pressButton('Save');
    expect(getRequestBodies('post', '/notes')).toMatchObject([{ message: VALID_MESSAGE }]);
  });

  test('a blank optional field is omitted', async () => {
    await renderWithMessage(VALID_MESSAGE);
    await pressButton('Save');
    expect(getRequestBodies('post', '/notes')[0]).not.toHaveProperty('website');
  });

  test('500 emoji pass a limit of 500', async () => {
    await renderWithMessage('😀'.repeat(500));
    await pressButton('Save');
    expect(getRequestBodies('post', '/notes')).toHaveLength(1);
  });

  test('the counter shows code points against the limit in the schema', async () => {
    await renderWithMessage('😀😀😀');
    expect(screen.getByText('3 / 500')).toBeOnTheScreen();
  });

  test.each([
    ['only spaces', '   ', 'Please fill this in.'],
    ['19 letters and a space', `${'a'.repeat(19)} `, 'Write at least 20 characters.'],
    ['501 letters', 'a'.repeat(501), 'Keep it to 500 characters or fewer.'],
  ])('a message of %s is rejected', async (_name, message, expectedError) => {
    await renderWithMessage(message);
    await pressButton('Save');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

describe('submission', () => {
  test('two taps in one frame submit once', async () => {
    await renderWithMessage(VALID_MESSAGE);
    const button = screen.getByRole('button', { name: 'Save' });
    await act(() => Promise.all([fireEvent.press(button), fireEvent.press(button)]));
    expect(getRequestBodies('post', '/notes')).toHaveLength(1);
  });

  test('a failure is shown', async () => {
    apiMock.onPost('/notes').networkError();
    await renderWithMessage(VALID_MESSAGE);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Porchlight/);
  });

  test('a failure keeps the input', async () => {
    apiMock.onPost('/notes').networkError();
    await renderWithMessage(VALID_MESSAGE);
    await pressButton('Save');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(VALID_MESSAGE);
  });

  test('a field that the server rejects gets an error', async () => {
    apiMock
      .onPost('/notes')
      .reply(400, { code: 'invalid_input', message: 'invalid input', fields: { website: 'unknown host' } });
    await renderWithMessage(VALID_MESSAGE);
    await pressButton('Save');
    expect(screen.getByHintText('That doesn’t look right. Please check it.')).toHaveAccessibleName('Website');
  });

  test('the submit button is disabled offline and says why', async () => {
    onlineManager.setOnline(false);
    await renderWithMessage(VALID_MESSAGE);
    expect(screen.getByRole('button', { name: 'You’re offline' })).toBeDisabled();
  });
});

describe('leaving', () => {
  test('an unchanged form leaves without a prompt', async () => {
    const { getRouteName } = renderScreen(NoteForm);
    await pressButton('Back');
    expect(getRouteName()).toBe('Previous');
  });

  test.each([
    ['Keep editing', 'Subject'],
    ['Discard', 'Previous'],
  ])('answering "%s" to the discard prompt ends on the %s route', async (answer, expectedRoute) => {
    const { getRouteName } = await renderWithMessage(VALID_MESSAGE);
    await pressButton('Back');
    await pressButton(answer);
    expect(getRouteName()).toBe(expectedRoute);
  });

  test('going back during a save that fails keeps the form open', async () => {
    apiMock.onPost('/notes').reply(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Back' }));
      return [503];
    });
    const { getRouteName } = await renderWithMessage(VALID_MESSAGE);
    await pressButton('Save');
    expect(getRouteName()).toBe('Subject');
  });

  test('a successful save leaves without a prompt', async () => {
    const { getRouteName } = await renderWithMessage(VALID_MESSAGE);
    await pressButton('Save');
    await waitFor(() => expect(getRouteName()).toBe('Previous'));
  });
});
