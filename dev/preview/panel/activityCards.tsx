import type {ReactElement} from 'react';
import {INBOX_PATH} from '../../host/routes';
import type {InboxMessage} from '../../host/startMailInbox';
import {TEST_LOGINS} from '../../seed/testLogins';
import {useDeviceState} from '../device/deviceStore';
import {Button, Card, List, TextForm} from './controls';
import {getDevice} from './PhoneFrame';
import {usePolledList} from './serverAccess';

async function copyText(text: string): Promise<string> {
  await navigator.clipboard.writeText(text);
  return `Copied ${text}.`;
}

async function loadInbox(): Promise<InboxMessage[]> {
  return (await fetch(INBOX_PATH)).json();
}

export function LoginsCard(): ReactElement {
  return (
    <Card title="Test logins" icon="account-outline">
      <ul>
        {TEST_LOGINS.map(({name, description, email, password}) => (
          <li key={email}>
            <strong>{name}</strong>
            <p>{description}</p>
            <div className="row">
              {[email, password].map(text => (
                <Button
                  key={text}
                  variant="plain"
                  icon="content-copy"
                  onPress={() => copyText(text)}>
                  {text}
                </Button>
              ))}
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}

export function InboxCard(): ReactElement {
  const items = usePolledList(loadInbox).map((message, index) => (
    <li key={index}>
      <details>
        <summary>
          <strong>{message.subject}</strong>
          <p>
            {message.to} · {new Date(message.receivedAt).toLocaleTimeString()}
          </p>
        </summary>
        <pre>{message.text}</pre>
      </details>
    </li>
  ));
  return (
    <Card title="Mail inbox" icon="email-outline">
      <List emptyText="Order e-mails and password reset codes arrive here.">
        {items.reverse()}
      </List>
    </Card>
  );
}

export function NotificationsCard(): ReactElement {
  const {notifications} = useDeviceState();
  return (
    <Card title="Notification tray" icon="bell-outline">
      <List emptyText="Turn on push in the app, set a price alert, then lower that price.">
        {notifications.toReversed().map(({id, title, body}) => (
          <li key={id}>
            <Button
              variant="plain"
              onPress={() => getDevice().pressNotification(id)}>
              {title}
            </Button>
            <p>{body}</p>
          </li>
        ))}
      </List>
    </Card>
  );
}

export function LinksCard(): ReactElement {
  const {openedUrls, sharedLinks} = useDeviceState();
  const descriptions = [
    ...sharedLinks.map(({url}) => `Shared ${url}`),
    ...openedUrls.map(url => `Opened ${url}`),
  ];
  return (
    <Card title="Links" icon="link-variant">
      <TextForm
        label="Deep link"
        initialValue="voltagora://offers"
        submitLabel="Open"
        onSubmit={url => getDevice().openDeepLink(url)}
      />
      <List emptyText="Links that the app hands to other apps are listed here.">
        {descriptions.reverse().map((description, index) => (
          <li key={index}>{description}</li>
        ))}
      </List>
    </Card>
  );
}
