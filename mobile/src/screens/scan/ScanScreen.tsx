import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {usePlatform} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {selectIsForeground} from '../../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {PAGE_MARGIN} from '../../theme';
import {ManualEntrySheet} from './components/ManualEntrySheet';
import {NotFoundCard} from './components/NotFoundCard';
import {Viewfinder} from './components/Viewfinder';
import {useCameraPermission} from './useCameraPermission';
import {useCodeLookup} from './useCodeLookup';

export function ScanScreen(): ReactNode {
  const {colors} = useTheme();
  const {BarcodeCamera, permissions} = usePlatform();
  const isFocused = useIsFocused();
  const isActive = useAppSelector(selectIsForeground) && isFocused;
  const permission = useCameraPermission(isActive);
  const lookup = useCodeLookup();
  const [cameraMode, setCameraMode] = useState<'normal' | 'torch' | 'failed'>(
    'normal',
  );
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  if (!isActive && cameraMode !== 'normal') {
    setCameraMode('normal');
  }
  const isTorchOn = cameraMode === 'torch';
  const isDenied = permission === 'blocked' || permission === 'requestable';
  const hasCamera =
    !isDenied && permission !== 'unavailable' && cameraMode !== 'failed';
  const manualEntry = {
    label: 'Enter code manually',
    onPress: () => setIsEnteringCode(true),
  };
  const notFoundCard = lookup.unmatchedCode !== null && (
    <NotFoundCard
      code={lookup.unmatchedCode}
      onEnterCode={manualEntry.onPress}
      onDismiss={lookup.clearUnmatchedCode}
    />
  );

  function renderWithoutCamera(): ReactNode {
    if (notFoundCard) {
      return (
        <ScreenScrollView contentContainerStyle={styles.overlay}>
          {notFoundCard}
        </ScreenScrollView>
      );
    }
    return isDenied ? (
      <EmptyState
        icon="camera-off-outline"
        title="Camera access is off"
        message="Voltagora uses the camera only to read barcodes. Allow it in your phone’s settings, or type the code."
        action={{
          label: 'Open settings',
          onPress: () => permissions.openSystemSettings(),
        }}
        secondaryAction={manualEntry}
      />
    ) : (
      <EmptyState
        icon="camera-off-outline"
        title="The camera isn’t available"
        message="Another app may be using it. You can still find a product by its code."
        action={manualEntry}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Scan" leading={null}>
        {hasCamera && (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label="Torch"
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            color={isTorchOn ? 'primaryText' : 'textPrimary'}
            onPress={() => setCameraMode(isTorchOn ? 'normal' : 'torch')}
          />
        )}
      </ScreenHeader>
      {hasCamera ? (
        <View
          style={[styles.camera, {backgroundColor: colors.cameraBackground}]}>
          {permission === 'granted' && isActive && !isEnteringCode && (
            <View style={StyleSheet.absoluteFill}>
              <BarcodeCamera
                isTorchOn={isTorchOn}
                onBarcode={lookup.handleBarcode}
                onError={() => setCameraMode('failed')}
              />
            </View>
          )}
          <ScreenScrollView contentContainerStyle={styles.overlay}>
            <Viewfinder isLookingUp={lookup.isLookingUp} />
            {notFoundCard || (
              <Button
                variant="secondary"
                icon="keyboard-outline"
                {...manualEntry}
              />
            )}
          </ScreenScrollView>
        </View>
      ) : (
        renderWithoutCamera()
      )}
      {isEnteringCode && (
        <ManualEntrySheet
          initialCode={lookup.unmatchedCode ?? ''}
          onSubmit={lookup.lookUpCode}
          onClose={() => setIsEnteringCode(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: {flex: 1},
  overlay: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingBottom: PAGE_MARGIN,
  },
});
