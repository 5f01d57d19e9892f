import { useEffect } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  includesStool,
  includesUrine,
  VISIT_KINDS,
} from '../../../constants/visit';
import { usePlatform } from '../../../context/PlatformContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorScroll } from '../../../hooks/visit/useErrorScroll';
import { spacing } from '../../../theme';
import { Button } from '../../common/Button';
import { FieldError } from '../../common/FieldError';
import { ScrollContent } from '../../common/ScrollContent';
import { SegmentedControl } from '../../common/SegmentedControl';
import { BristolField } from './BristolField';
import { NoteFields } from './NoteFields';
import { SymptomFields } from './SymptomFields';
import { TimingFields } from './TimingFields';
import { UrineFields } from './UrineFields';

const TIMING_FIELDS = ['startedAt', 'durationSec'];
const NOTE_FIELDS = ['note', 'scrollingApp'];
const FIELD_ORDER = [
  ...TIMING_FIELDS,
  'bristol',
  'urineColour',
  ...NOTE_FIELDS,
];

const SAVE_FAILURE_MESSAGE =
  'This visit couldn’t be saved. Your entries are still here. Check that your phone has free space, then try again.';

const renderBristolField = ({ field, fieldState }) => (
  <BristolField
    value={field.value}
    error={fieldState.error?.message}
    onChange={field.onChange}
  />
);

/**
 * The fields of a visit above a fixed Save button. `form` comes from
 * `useVisitForm`. `onSave(fields)` receives valid fields; if it rejects, the
 * form stays filled. `header` and `footer` scroll with the fields.
 */
export const VisitForm = ({
  form,
  visitId,
  scrollingApps,
  isTimingVisible = true,
  saveTitle = 'Save',
  header,
  footer,
  onSave,
}) => {
  const { haptics } = usePlatform();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { scrollRef, contentRef, registerSection, scrollToError } =
    useErrorScroll(FIELD_ORDER);

  // The timing fields open at the top, which can be scrolled out of view.
  useEffect(() => {
    if (isTimingVisible) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [isTimingVisible, scrollRef]);

  const saveFields = async fields => {
    await onSave(fields);
    haptics.playSuccess();
  };

  const reportErrors = errors => {
    haptics.playError();
    scrollToError(errors);
  };

  const submit = useAsyncAction(
    () => form.handleSubmit(saveFields, reportErrors)(),
    SAVE_FAILURE_MESSAGE,
  );

  return (
    <FormProvider {...form}>
      <ScrollContent
        ref={scrollRef}
        keyboardDismissMode="interactive"
        contentStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false} style={styles.sections}>
          {header}
          {isTimingVisible && (
            <View ref={registerSection(TIMING_FIELDS)}>
              <TimingFields />
            </View>
          )}
          <SegmentedControl
            label="Kind of visit"
            options={VISIT_KINDS}
            value={kind}
            onChange={value =>
              form.setValue('kind', value, { shouldDirty: true })
            }
          />
          {includesStool(kind) && (
            <View ref={registerSection(['bristol'])}>
              <Controller name="bristol" render={renderBristolField} />
            </View>
          )}
          {includesUrine(kind) && (
            <View ref={registerSection(['urineColour'])}>
              <UrineFields visitId={visitId} />
            </View>
          )}
          <SymptomFields />
          <View ref={registerSection(NOTE_FIELDS)} style={styles.noteSection}>
            <NoteFields scrollingApps={scrollingApps} />
          </View>
          {footer}
        </View>
      </ScrollContent>
      <View style={styles.saveBar}>
        <FieldError message={submit.error} />
        <Button title={saveTitle} onPress={submit.run} />
      </View>
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  scrollContent: { paddingTop: spacing.md },
  sections: { gap: spacing.lg },
  noteSection: { marginTop: -spacing.sm },
  saveBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
