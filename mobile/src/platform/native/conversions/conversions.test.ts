import {describe, expect, it} from '@jest/globals';
import {convertAccelerationToG} from './acceleration';
import {convertToConnectionType} from './connectionType';
import {classifyNavigation} from './htmlNavigation';
import {convertFromNativeRegion, convertToNativeRegion} from './mapRegion';
import {
  convertMessageToNotification,
  parseNotificationMessage,
} from './notification';
import {mergePermissionStatuses} from './permissionStatus';

describe('convertAccelerationToG', () => {
  it.each([
    ['android', 9.80665],
    ['ios', 1],
  ])('returns 1 g for a resting %s phone', (operatingSystem, z) => {
    expect(convertAccelerationToG({x: 0, y: 0, z}, operatingSystem)).toEqual({
      x: 0,
      y: 0,
      z: 1,
    });
  });
});

describe('convertToConnectionType', () => {
  it.each([
    ['wifi', true, true, false, 'wifi'],
    ['wifi', true, null, false, 'wifi'],
    ['ethernet', true, true, false, 'wifi'],
    ['wifi', true, true, true, 'cellular'],
    ['vpn', true, true, true, 'cellular'],
    ['cellular', true, true, false, 'cellular'],
    ['unknown', null, null, null, 'cellular'],
    ['wifi', true, false, false, 'offline'],
    ['none', false, false, null, 'offline'],
  ])(
    'maps %s (connected %s, reachable %s, expensive %s) to %s',
    (
      type,
      isConnected,
      isInternetReachable,
      isConnectionExpensive,
      expectedType,
    ) => {
      const details =
        isConnectionExpensive === null ? null : {isConnectionExpensive};
      expect(
        convertToConnectionType({
          type,
          isConnected,
          isInternetReachable,
          details,
        }),
      ).toBe(expectedType);
    },
  );
});

describe('mergePermissionStatuses', () => {
  it.each([
    [['blocked', 'granted'], 'granted'],
    [['limited'], 'granted'],
    [['blocked', 'denied'], 'requestable'],
    [['blocked', 'blocked'], 'blocked'],
    [['unavailable'], 'unavailable'],
  ])('maps %j to %s', (statuses, expectedStatus) => {
    expect(mergePermissionStatuses(statuses)).toBe(expectedStatus);
  });
});

describe('classifyNavigation', () => {
  const baseUrl = 'https://shop.example/issues/1';
  it.each([
    ['ios', baseUrl, 'other', false, 'load'],
    ['ios', `${baseUrl}#offers`, 'click', true, 'load'],
    ['ios', 'voltagora://offers', 'click', false, 'link'],
    ['ios', 'https://other.example', 'other', true, 'block'],
    ['ios', 'https://other.example', 'formsubmit', false, 'block'],
    ['android', 'voltagora://offers', undefined, false, 'link'],
  ])(
    'on %s maps %s (type %s, loaded %s) to %s',
    (operatingSystem, url, navigationType, isLoaded, expectedAction) => {
      expect(
        classifyNavigation(
          {url, navigationType},
          {baseUrl, isLoaded, operatingSystem},
        ),
      ).toBe(expectedAction);
    },
  );
});

describe('map regions', () => {
  const region = {lat: 37.9, lng: 23.7, latDelta: 1, lngDelta: 2};

  it('converts to the native form and back', () => {
    const nativeRegion = convertToNativeRegion(region);
    expect(nativeRegion).toEqual({
      latitude: 37.9,
      longitude: 23.7,
      latitudeDelta: 1,
      longitudeDelta: 2,
    });
    expect(convertFromNativeRegion(nativeRegion)).toEqual(region);
  });

  it('returns a positive span across the antimeridian', () => {
    expect(
      convertFromNativeRegion({
        ...convertToNativeRegion(region),
        longitudeDelta: -340,
      }).lngDelta,
    ).toBe(20);
  });
});

describe('notifications', () => {
  const message = {
    id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    type: 'price_drop',
    title: 'Price drop',
    body: 'Cable <b>A&V</b> is now €9.90',
    createdAt: '2027-01-07T10:00:00.000Z',
    data: {productId: '16fd2706-8baf-433b-82eb-8c7fada847da', price: 9.9},
  };

  it.each(['android', 'ios'])(
    'recovers the message from its notification on %s',
    operatingSystem => {
      expect(
        parseNotificationMessage(
          convertMessageToNotification(message, operatingSystem),
        ),
      ).toEqual(message);
    },
  );

  it('escapes markup on Android only', () => {
    expect(convertMessageToNotification(message, 'android').body).toBe(
      'Cable &lt;b>A&amp;V&lt;/b> is now €9.90',
    );
    expect(convertMessageToNotification(message, 'ios').body).toBe(
      message.body,
    );
  });

  it.each([undefined, {}, {data: {message: '{"type":"unknown"}'}}])(
    'returns null for the notification %j',
    notification => {
      expect(parseNotificationMessage(notification)).toBeNull();
    },
  );
});
