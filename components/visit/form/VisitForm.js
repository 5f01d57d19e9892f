import { useEffect, useRef } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  includesStool,
  includesUrine,
  VISIT_KINDS,
} from '../../../constants/visit';
import { useErrorScroll } from '../../../hooks/visit/useErrorScroll';
import { spacing } from '../../../theme';
import { Deferred } from '../../common/Deferred';
import { ScrollContent } from '../../common/ScrollContent';
import { SegmentedControl } from '../../common/SegmentedControl';
import { BristolField } from './BristolField';
import { NoteFields } from './NoteFields';
import { SaveBar } from './SaveBar';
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
  onTimingError,
}) => {
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { scrollRef, contentRef, registerSection, scrollToError } =
    useErrorScroll(FIELD_ORDER);

  // The timing fields open at the top, which can be scrolled out of view.
  const wasTimingVisibleRef = useRef(isTimingVisible);
  useEffect(() => {
    if (isTimingVisible && !wasTimingVisibleRef.current) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
    wasTimingVisibleRef.current = isTimingVisible;
  }, [isTimingVisible, scrollRef]);

  const showErrors = errors => {
    if (TIMING_FIELDS.some(name => errors[name])) {
      onTimingError?.();
    }
    scrollToError(errors);
  };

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
          {/* The fields mount while the sheet or screen slides in. */}
          <Deferred>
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
          </Deferred>
        </View>
      </ScrollContent>
      <SaveBar title={saveTitle} onSave={onSave} onInvalid={showErrors} />
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  scrollContent: { paddingTop: spacing.md },
  sections: { gap: spacing.lg },
  noteSection: { marginTop: -spacing.sm },
});
