import { TextInput } from 'react-native';

/** Tests choose a date or time with `fireEvent.changeText`. */
export const FakeDateTimeField = ({ label, value, onChange }) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);
