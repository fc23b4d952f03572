import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';
import { createTestServices } from '../../../test/createTestServices';
import { AppError } from '../../domain/errors';
import { requiredTextSchema } from '../../domain/fieldSchemas';
import { ServicesContext } from '../../hooks/useServices';
import { createI18n } from '../../i18n';
import {
  Button,
  QueryBoundary,
  Sheet,
  Text,
  TextField,
  UiProvider,
  useConfirm,
  useShowError,
  useUnsavedChangesGuard,
  useValidatedForm,
} from '.';

async function renderUi(element) {
  const services = await createTestServices();
  const i18n = await createI18n('en');
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <UiProvider>{element}</UiProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
}

function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

afterEach(() => jest.restoreAllMocks());

describe('TextField', () => {
  function LimitedField() {
    const [text, setText] = useState('ab');
    return (
      <TextField
        label="Title"
        maxLength={3}
        value={text}
        onChangeText={setText}
      />
    );
  }

  test('counts its limit in code points', async () => {
    await renderUi(<LimitedField />);
    fireEvent.changeText(screen.getByLabelText('Title'), '🔧🔧🔧');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🔧🔧🔧');
  });

  test('refuses an edit past the limit and names the limit', async () => {
    await renderUi(<LimitedField />);
    fireEvent.changeText(screen.getByLabelText('Title'), 'abcd');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('ab');
    expect(screen.getByText('The limit is 3 characters.')).toBeOnTheScreen();
  });
});

describe('overlays', () => {
  function SheetWithQuestion({ onAnswer = jest.fn() }) {
    const [isOpen, setIsOpen] = useState(true);
    const confirm = useConfirm();
    const askQuestion = () =>
      confirm({ title: 'Delete photo?', confirmLabel: 'Delete' }).then(
        onAnswer,
      );
    return (
      <>
        <Button label="Covered" />
        <Sheet visible={isOpen} title="Photo" onClose={() => setIsOpen(false)}>
          <Button label="Ask" onPress={askQuestion} />
        </Sheet>
      </>
    );
  }

  test('hides covered content from screen readers until the sheet closes', async () => {
    await renderUi(<SheetWithQuestion />);
    expect(screen.queryByRole('button', { name: 'Covered' })).toBeNull();
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Covered' })).toBeOnTheScreen();
  });

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])(
    'resolves a confirmation answered with %s to %s',
    async (label, expected) => {
      const onAnswer = jest.fn();
      await renderUi(<SheetWithQuestion onAnswer={onAnswer} />);
      await pressButton('Ask');
      await pressButton(label);
      expect(onAnswer).toHaveBeenCalledWith(expected);
    },
  );

  test('closes only the top overlay on Android Back', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderUi(<SheetWithQuestion />);
    await pressButton('Ask');

    await act(async () => addEventListener.mock.lastCall[1]());

    expect(screen.queryByText('Delete photo?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Ask' })).toBeOnTheScreen();
  });

  test("reports a failure inside a sheet to the caller's error boundary", async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    function FailingContent(): never {
      throw new Error('Render failed');
    }
    await renderUi(
      <ErrorBoundary fallback={<Text>Fallback</Text>}>
        <Sheet title="Photo" onClose={jest.fn()}>
          <FailingContent />
        </Sheet>
      </ErrorBoundary>,
    );
    expect(screen.getByText('Fallback')).toBeOnTheScreen();
  });
});

describe('useShowError', () => {
  function FailingButton({ code }) {
    const showError = useShowError();
    return (
      <Button label="Buy" onPress={() => showError(new AppError(code, code))} />
    );
  }

  test('shows the translated message', async () => {
    await renderUi(<FailingButton code="offline" />);
    await pressButton('Buy');
    expect(screen.getByText('Internet needed')).toBeOnTheScreen();
  });

  test('shows nothing for a cancellation', async () => {
    await renderUi(<FailingButton code="cancelled" />);
    await pressButton('Buy');
    expect(screen.queryByText(/Cancelled/)).toBeNull();
  });
});

describe('useValidatedForm', () => {
  const schema = z.object({ name: requiredTextSchema });

  function NameForm({ onSubmit }) {
    const form = useValidatedForm(schema, { name: '' });
    return (
      <>
        <TextField label="Name" {...form.getFieldProps('name')} />
        <Button label="Save" onPress={() => onSubmit(form.validate())} />
      </>
    );
  }

  test('shows an error only after a submit', async () => {
    await renderUi(<NameForm onSubmit={jest.fn()} />);
    expect(screen.queryByText('Fill in this field.')).toBeNull();
    await pressButton('Save');
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('returns valid values', async () => {
    const onSubmit = jest.fn();
    await renderUi(<NameForm onSubmit={onSubmit} />);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Pump 2');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith({ name: 'Pump 2' });
  });
});

test('QueryBoundary refetches a failed query on Retry', async () => {
  const query = {
    data: undefined,
    error: new Error('Read failed'),
    isError: true,
    refetch: jest.fn(),
  };
  await renderUi(<QueryBoundary query={query}>{() => null}</QueryBoundary>);
  await pressButton('Retry');
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

describe('useUnsavedChangesGuard', () => {
  const Stack = createNativeStackNavigator();

  function GuardedForm({ save }) {
    useUnsavedChangesGuard(true, save);
    return null;
  }

  test.each([
    ['Keep Editing', true, 'Form'],
    ['Discard', true, 'List'],
    ['Save', true, 'List'],
    ['Save', false, 'Form'],
  ])(
    'after %s, with a save that resolves to %s, shows %s',
    async (label, isSaved, expectedRouteName) => {
      const navigation = createNavigationContainerRef();
      await renderUi(
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="List">{() => null}</Stack.Screen>
            <Stack.Screen name="Form">
              {() => <GuardedForm save={async () => isSaved} />}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>,
      );

      await act(async () => navigation.goBack());
      await pressButton(label);

      expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
    },
  );
});
