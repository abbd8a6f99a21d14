import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../context/ServicesContext';
import {usePdfFile, type PdfSource} from '../hooks/usePdfFile';
import {getErrorMessage} from '../services/errorMessages';
import {EmptyState, ErrorState} from './EmptyState';
import {ProgressBar} from './ProgressBar';

/** A screen body that downloads a PDF once, with progress, and shows the offline copy from then on. */
export function PdfDocumentView({
  title,
  ...source
}: PdfSource & {title: string}): ReactNode {
  const {PdfView, fileSystem} = usePlatform();
  const [file, retryDownload] = usePdfFile(source);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return (
      <ErrorState
        title="This file won’t open"
        message="The saved copy may be damaged. We can download it again."
        onRetry={async () => {
          await fileSystem.removePath(source.path);
          retryDownload();
          setIsUnreadable(false);
        }}
      />
    );
  }
  switch (file.phase) {
    case 'checking':
      return null;
    case 'ready':
      return (
        <View style={styles.viewer}>
          <PdfView
            path={source.path}
            title={title}
            onError={() => setIsUnreadable(true)}
          />
        </View>
      );
    case 'downloading':
      return (
        <EmptyState
          icon="file-download-outline"
          title="Downloading…"
          message="Once it’s here, you can open it without a connection.">
          <ProgressBar label="Download progress" fraction={file.fraction} />
        </EmptyState>
      );
    case 'offline':
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title="Not downloaded yet"
          message="Connect to the internet once, and this document stays on your phone."
        />
      );
    case 'failed':
      return (
        <ErrorState
          title="Download failed"
          message={getErrorMessage(file.error)}
          onRetry={retryDownload}
        />
      );
  }
}

const styles = StyleSheet.create({viewer: {flex: 1}});
