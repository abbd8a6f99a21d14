import {useState, type ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ScreenScrollView} from '../../../components/Screen';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';

interface ManualEntrySheetProps {
  initialCode: string;
  onSubmit(code: string): void;
  onClose(): void;
}

export function ManualEntrySheet({
  initialCode,
  onSubmit,
  onClose,
}: ManualEntrySheetProps): ReactNode {
  const [text, setText] = useState(initialCode);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const code = text.trim();

  function submitCode(): void {
    setIsSubmitted(true);
    if (code !== '') {
      onClose();
      onSubmit(code);
    }
  }

  return (
    <Sheet
      isVisible
      title="Enter a code"
      onClose={onClose}
      footer={<Button label="Find product" onPress={submitCode} />}>
      <ScreenScrollView>
        <AppText color="textSecondary">
          Type the number under the barcode, or the product code on the shelf
          label.
        </AppText>
        <TextField
          autoFocus
          label="Barcode or product code"
          icon="barcode"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          errorMessage={
            isSubmitted && code === ''
              ? 'Enter a barcode or a product code'
              : undefined
          }
          onChangeText={setText}
          onSubmitEditing={submitCode}
        />
      </ScreenScrollView>
    </Sheet>
  );
}
