import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Form } from '@/components/common/Form';
import { MoneyField } from '@/components/common/MoneyField';
import { NumberField } from '@/components/common/NumberField';
import { Sheet } from '@/components/common/Sheet';
import { SheetHost } from '@/components/common/SheetHost';
import { TextField } from '@/components/common/TextField';
import { ToastHost } from '@/components/common/ToastHost';
import { useColumnStyle } from '@/components/common/useColumnStyle';
import { createPendingPromise } from '@/dev/fakes/pendingPromise';
import { pressButton, typeText } from '@/test/support/editorActions';
import { pressAndroidBack } from '@/test/support/systemEvents';

function renderComponent(element) {
  return render(
    <GestureHandlerRootView>
      <SheetHost>{element}</SheetHost>
      <ToastHost />
    </GestureHandlerRootView>,
  );
}

function NumberForm({ Field = NumberField, onSubmit, ...fieldProps }) {
  const [value, setValue] = useState(4);

  return (
    <Form>
      <Field
        label="Value"
        decimalPlaces={2}
        value={value}
        onChange={(nextValue) => setValue(nextValue)}
        {...fieldProps}
      />
      <Button label="Use preset" onPress={() => setValue(2.5)} />
      <Button isSubmit label="Save" onPress={() => onSubmit(value)} />
    </Form>
  );
}

function OpenSheet(sheetProps) {
  const [isOpen, setIsOpen] = useState(true);

  return (
    <Sheet title="Edit line" isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
  );
}

describe('useColumnStyle', () => {
  test('does not shrink, which would stop Yoga from wrapping the row', async () => {
    const { result } = await renderHook(() => useColumnStyle(100));

    expect(result.current).not.toHaveProperty('flexShrink');
  });
});

describe('AppText', () => {
  test('has no fixed line height when it shrinks to fit', async () => {
    await renderComponent(<AppText adjustsFontSizeToFit>K7QM</AppText>);

    expect(StyleSheet.flatten(screen.getByText('K7QM').props.style).lineHeight).toBeUndefined();
  });
});

describe('NumberField', () => {
  test('stops selecting its text after the first keystroke', async () => {
    await renderComponent(<NumberForm />);

    await typeText('Value', '1');

    expect(screen.getByLabelText('Value')).toHaveProp('selectTextOnFocus', false);
  });

  test('selects its text again on the next focus', async () => {
    await renderComponent(<NumberForm />);
    await typeText('Value', '1');

    await fireEvent(screen.getByLabelText('Value'), 'blur');

    expect(screen.getByLabelText('Value')).toHaveProp('selectTextOnFocus', true);
  });

  test('blocks a submit while its text is invalid', async () => {
    const onSubmit = jest.fn();
    await renderComponent(<NumberForm onSubmit={onSubmit} />);
    await typeText('Value', '4..2');

    await pressButton('Save');

    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('keeps invalid text and explains it on blur', async () => {
    await renderComponent(<NumberForm />);
    await typeText('Value', '1,250');

    await fireEvent(screen.getByLabelText('Value'), 'blur');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('1,250');
    expect(screen.getByText(/could mean 1.25 or 1250/)).toBeOnTheScreen();
  });

  test('keeps a trailing decimal point while the user types', async () => {
    await renderComponent(<NumberForm />);

    await typeText('Value', '3.');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('3.');
  });

  test('shows a value that its owner sets', async () => {
    await renderComponent(<NumberForm />);

    await pressButton('Use preset');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('2.5');
  });

  test('negates a signed value without a minus key', async () => {
    const onSubmit = jest.fn();
    await renderComponent(<NumberForm isSigned onSubmit={onSubmit} />);

    await pressButton('Change the sign of Value');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith(-4);
  });
});

test('MoneyField reports pence', async () => {
  const onSubmit = jest.fn();
  await renderComponent(<NumberForm Field={MoneyField} onSubmit={onSubmit} />);
  await typeText('Value', '£1,250.50');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(125050);
});

test('TextField keeps text beyond its limit and says how much to remove', async () => {
  await renderComponent(<TextField label="Name" value="" maxLength={5} onChangeText={jest.fn()} />);

  await typeText('Name', 'Example');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Example');
  expect(screen.getByText('Only 5 characters can be saved. Remove 2')).toBeOnTheScreen();
});

describe('Button', () => {
  test('ignores a press while its action is pending', async () => {
    const onPress = jest.fn(createPendingPromise);
    await renderComponent(<Button label="Save" onPress={onPress} />);

    await pressButton('Save');
    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('shows and announces the failure of its action', async () => {
    await renderComponent(
      <Button label="Save" onPress={() => Promise.reject(new Error('ENOSPC'))} />,
    );

    await pressButton('Save');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('storage is full'),
    );
  });
});

describe('Sheet', () => {
  test('closes from its close button', async () => {
    await renderComponent(<OpenSheet />);

    await pressButton('Close');

    expect(screen.queryByText('Edit line')).toBeNull();
  });

  test('asks before it discards unsaved changes', async () => {
    await renderComponent(<OpenSheet hasUnsavedChanges />);

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('closes only the top sheet on Android Back', async () => {
      await renderComponent(<OpenSheet hasUnsavedChanges />);
      await pressButton('Close');

      await pressAndroidBack();

      expect(screen.queryByText('Discard changes?')).toBeNull();
      expect(screen.getByText('Edit line')).toBeOnTheScreen();
    });

    test('ignores Android Back while it is not dismissible', async () => {
      await renderComponent(<OpenSheet isDismissible={false} />);

      await pressAndroidBack();

      expect(screen.getByText('Edit line')).toBeOnTheScreen();
    });
  }
});
