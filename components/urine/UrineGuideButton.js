import { memo, useState } from 'react';
import { TextButton } from '../common/TextButton';
import { UrineGuide } from './UrineGuide';

/** Opens the guide over the current view, which stays mounted. */
export const UrineGuideButton = memo(({ color }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        title="Guide"
        label="Urine colour guide"
        color={color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UrineGuide onClose={() => setIsOpen(false)} />}
    </>
  );
});
