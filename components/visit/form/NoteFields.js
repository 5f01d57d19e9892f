import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../constants/visit';
import { spacing } from '../../../theme';
import { countCharacters } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { ChipGroup } from '../../common/ChipGroup';
import { LinkRow } from '../../common/LinkRow';
import { TextField } from '../../common/TextField';

export const NoteFields = memo(({ scrollingApps }) => {
  const note = useController({ name: 'note' });
  const app = useController({ name: 'scrollingApp' });
  const [isExpanded, setIsExpanded] = useState(
    Boolean(note.field.value || app.field.value),
  );
  const [otherAppName, setOtherAppName] = useState(
    scrollingApps.includes(app.field.value) ? '' : app.field.value ?? '',
  );

  if (!isExpanded) {
    return (
      <LinkRow
        title="Note and scrolling app"
        trailingIcon="plus"
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  const selectApp = name => {
    setOtherAppName('');
    app.field.onChange(name);
  };

  const changeOtherApp = name => {
    setOtherAppName(name);
    app.field.onChange(name || null);
  };

  return (
    <View style={styles.fields}>
      <TextField
        multiline
        label="Note"
        placeholder="Food, medicine, anything worth remembering"
        value={note.field.value}
        counter={`${countCharacters(note.field.value)}/${MAX_NOTE_LENGTH}`}
        error={note.fieldState.error?.message}
        onChangeText={note.field.onChange}
      />
      <AppText variant="label" role="heading">
        What were you scrolling?
      </AppText>
      <ChipGroup
        label="Scrolling app"
        options={scrollingApps.map(name => ({ value: name, label: name }))}
        value={app.field.value}
        onChange={selectApp}
      />
      <TextField
        label="Another app"
        returnKeyType="done"
        autoCapitalize="words"
        value={otherAppName}
        error={app.fieldState.error?.message}
        onChangeText={changeOtherApp}
      />
    </View>
  );
});

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
