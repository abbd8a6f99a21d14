import type {Retailer} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {HeadlinePanel} from '../../../components/HeadlinePanel';
import {Icon, type IconName} from '../../../components/Icon';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {ScreenScrollView} from '../../../components/Screen';
import {useLinkOpener} from '../../../hooks/useLinkOpener';
import {
  createEmailLink,
  createPhoneLink,
  createWebLink,
} from '../../../utils/externalLinks';

const NETWORK_ICONS = [
  'facebook',
  'instagram',
  'youtube',
  'linkedin',
  'twitter',
  'whatsapp',
  'pinterest',
] as const satisfies IconName[];

function getNetworkIcon(name: string): IconName {
  return NETWORK_ICONS.find(icon => name.toLowerCase().includes(icon)) ?? 'web';
}

interface ContactOptionsProps {
  contact: NonNullable<Retailer['contact']>;
  seller: Retailer['seller'];
}

export function ContactOptions({
  contact: {phone, email, hours, socialLinks},
  seller,
}: ContactOptionsProps): ReactNode {
  const [openLink, fallbackSheet] = useLinkOpener();
  const externalIcon = (
    <Icon name="open-in-new" size={18} color="textSecondary" />
  );
  return (
    <>
      <ScreenScrollView>
        <HeadlinePanel
          icon="headset"
          title="Here to help"
          message={hours || 'Ask us about a product or an order.'}>
          <Button
            label={`Call ${phone}`}
            icon="phone"
            variant="inverse"
            onPress={() => openLink(createPhoneLink(phone))}
          />
        </HeadlinePanel>
        <RowGroup label="Write to us">
          <ListRow
            icon="email-outline"
            title="E-mail"
            subtitle={email}
            trailing={externalIcon}
            onPress={() => openLink(createEmailLink(email))}
          />
        </RowGroup>
        {socialLinks.length > 0 && (
          <RowGroup label="Message or follow us">
            {socialLinks.map(({name, url}, index) => (
              <ListRow
                key={index}
                icon={getNetworkIcon(name)}
                title={name}
                subtitle={url.replace(/^https?:\/\/(www\.)?|\/$/gi, '')}
                trailing={externalIcon}
                onPress={() => openLink(createWebLink(url))}
              />
            ))}
          </RowGroup>
        )}
        {seller && (
          <RowGroup label="Head office">
            <ListRow
              icon="office-building-outline"
              title={seller.legalName}
              subtitle={`${seller.address}\nTax ID ${seller.taxId} · ${seller.taxOffice}`}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
      {fallbackSheet}
    </>
  );
}
