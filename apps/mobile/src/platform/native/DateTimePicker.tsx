import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import { Platform, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../types';

export function DateTimePicker(props: DateTimePickerProps) {
  const { value, minimumDate, colorScheme, renderButton, onChange } = props;

  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        mode="datetime"
        display="compact"
        value={value}
        minimumDate={minimumDate}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => onChange(date)}
      />
    );
  }

  // Android has one dialog for the date and another for the time.
  function openDialog(mode: 'date' | 'time') {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <View style={styles.row}>
      {renderButton({ label: format(value, 'EEE d MMM'), onPress: () => openDialog('date') })}
      {renderButton({ label: format(value, 'H:mm'), onPress: () => openDialog('time') })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
});
