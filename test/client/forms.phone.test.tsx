import { invalidField, Refusal } from '@salver/core/api/refusal';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import {
  Button,
  FormDate,
  FormMoney,
  FormMultiSelect,
  FormText,
  FormTime,
  Sheet,
  useSubmit,
} from '@/components/ui';
import { renderPart } from './support/renderApp';

const BLANK = { name: '', rate: '', start: '', date: '', skills: [] };

function ShiftSheet({ onSave, onClose }) {
  const form = useForm({ defaultValues: BLANK });
  const { control } = form;
  const save = useSubmit(form, onSave);
  return (
    <Sheet
      title="Shift"
      onClose={onClose}
      dirty={save.dirty}
      footer={<Button label="Save" onPress={save.run} />}
    >
      <FormText control={control} name="name" label="Name" required />
      <FormMoney control={control} name="rate" label="Rate" />
      <FormTime control={control} name="start" label="Start" />
      <FormDate control={control} name="date" label="Date" />
      <FormMultiSelect
        control={control}
        name="skills"
        label="Skills"
        options={[{ value: 'bar', label: 'Bar' }]}
        onCreate={async (typed) => typed}
      />
    </Sheet>
  );
}

const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);
const press = (name, role = 'button') => fireEventAsync.press(screen.getByRole(role, { name }));

async function openSheet(onSave = jest.fn()) {
  const onClose = jest.fn();
  await renderPart(<ShiftSheet onSave={onSave} onClose={onClose} />);
  await type('Name', 'Gala');
  return { onSave, onClose };
}

test('what people really type and pick is saved as clean values', async () => {
  const { onSave } = await openSheet();
  await type('Rate', '12,50');
  await type('Start', '9.30');
  await press('Pick a day');
  await press(/\b7 May 2027/);
  await press('Skills');
  await press('Bar', 'checkbox');
  await type('Search or create', ' Wine ');
  await press('Create “Wine”');
  await press('Done');
  await press('Save');
  expect(onSave).toHaveBeenCalledWith({
    name: 'Gala',
    rate: '12.50',
    start: '09:30',
    date: '2027-05-07',
    skills: ['bar', 'Wine'],
  });
});

test('missing, unreadable and ambiguous input is named and kept, and saves once mended', async () => {
  const { onSave } = await openSheet();
  await type('Name', '  ');
  await type('Rate', '1,250');
  await type('Start', '9.5');
  await press('Save');
  expect(onSave).not.toHaveBeenCalled();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText(/could mean 1250 or 1\.250/)).toBeOnTheScreen();
  expect(screen.getByText('Enter a time such as 18:30.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('9.5');

  await type('Name', 'Gala');
  await type('Rate', '1250');
  await type('Start', '');
  await press('Save');
  expect(onSave).toHaveBeenCalledWith({ ...BLANK, name: 'Gala', rate: '1250' });
});

test('a problem from the server shows at its field, or in a toast if it has none', async () => {
  await openSheet(
    jest
      .fn()
      .mockRejectedValueOnce(invalidField('skills.1', 'bad_value'))
      .mockRejectedValueOnce(invalidField('zone', 'bad_time_zone')),
  );
  await press('Save');
  expect(screen.getByText('This value is not valid.')).toBeOnTheScreen();
  expect(screen.queryByText(/need correcting/)).toBeNull();
  await press('Save');
  expect(screen.getByText(/need correcting\. Choose a time zone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gala');
});

test('a double tap saves once, and Retry after a failure sends what the form holds then', async () => {
  let fail;
  const { onSave } = await openSheet(
    jest.fn().mockReturnValueOnce(new Promise((_, reject) => (fail = reject))),
  );
  await press('Save');
  await press('Save');
  await act(async () => fail(new Refusal('offline')));
  await type('Name', 'Spring Gala');
  await press('Retry');
  expect(onSave.mock.calls.map(([{ name }]) => name)).toEqual(['Gala', 'Spring Gala']);
});

test('a sheet asks before losing what was typed, and not once it is saved', async () => {
  const { onClose } = await openSheet();
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Save');
  await press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});
