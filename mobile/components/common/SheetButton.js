import { useState } from 'react';
import { useIsOffline } from '../../stores/connectionStore.js';
import Button from './Button.js';
import Sheet from './Sheet.js';

/** A button that opens a sheet for a write. `renderContent` receives the function that closes it. */
export default function SheetButton({
  title,
  renderContent,
  Trigger = Button,
  worksOffline = false,
  ...buttonProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const isOffline = useIsOffline();
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Trigger
        disabled={isOffline && !worksOffline}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <Sheet title={title ?? buttonProps.label} onClose={closeSheet}>
          {renderContent(closeSheet)}
        </Sheet>
      )}
    </>
  );
}
