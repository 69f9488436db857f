import dayjs from 'dayjs';
import { Modal } from 'react-native';

import type { DatePickerProps } from '@/platform/date-picker';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function FakeDatePicker(props: DatePickerProps) {
  const { isVisible, mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const formatInput = (date?: Date) => date && dayjs(date).format(INPUT_FORMATS[mode]);

  function confirmInput(form: FormData) {
    const parts = {
      date: dayjs(value).format(INPUT_FORMATS.date),
      time: dayjs(value).format(INPUT_FORMATS.time),
      [mode]: form.get('value'),
    };
    onConfirm(new Date(`${parts.date}T${parts.time}`));
  }

  return (
    <Modal transparent visible={isVisible} onRequestClose={onCancel}>
      <div style={{ display: 'grid', flex: 1, placeItems: 'center', background: '#0008' }}>
        <form
          action={confirmInput}
          style={{ display: 'grid', gap: 12, padding: 24, borderRadius: 20, background: 'white' }}
        >
          <input
            required
            name="value"
            type={mode}
            aria-label={mode === 'date' ? 'Date' : 'Time'}
            defaultValue={formatInput(value)}
            min={formatInput(minimumDate)}
            max={formatInput(maximumDate)}
            style={controlStyle}
          />
          <button style={controlStyle}>Confirm</button>
          <button type="button" onClick={onCancel} style={controlStyle}>
            Cancel
          </button>
        </form>
      </div>
    </Modal>
  );
}

const controlStyle = { minWidth: 220, minHeight: 44, font: '17px system-ui' };
