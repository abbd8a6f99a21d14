import type {ReactNode} from 'react';
import {useTheme} from '../context/ThemeContext';
import type {ExternalLink} from '../utils/externalLinks';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {ScreenScrollView} from './Screen';
import {Sheet} from './Sheet';

const WORDINGS: Record<ExternalLink['type'], {title: string; noun: string}> = {
  phone: {title: 'No phone app found', noun: 'number'},
  email: {title: 'No mail app found', noun: 'address'},
  route: {title: 'No maps app found', noun: 'address'},
  web: {title: 'No browser found', noun: 'link'},
};

/** Shows the selectable text of a `link` that no installed app can open. */
export function LinkFallbackSheet({
  link,
  onClose,
}: {
  link: ExternalLink;
  onClose(): void;
}): ReactNode {
  const {colors} = useTheme();
  const {title, noun} = WORDINGS[link.type];
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}>
      <ScreenScrollView>
        <AppText color="textSecondary">
          Press and hold the {noun} to copy it.
        </AppText>
        <Card padding={16} style={{backgroundColor: colors.background}}>
          <AppText selectable variant="button" align="center">
            {link.text}
          </AppText>
        </Card>
      </ScreenScrollView>
    </Sheet>
  );
}
