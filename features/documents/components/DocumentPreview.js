import { StyleSheet } from 'react-native';
import Footer from '../../../components/Footer';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SkeletonRows from '../../../components/SkeletonRows';
import { PAGE_MARGIN } from '../../../constants/layout';
import { useServices } from '../../../hooks/useServices';

/** A screen that shows a result of `createDocument`, once given. `children` are the footer's actions. */
export default function DocumentPreview({ title, document, children }) {
  const { DocumentView } = useServices().device;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {document ? (
        <DocumentView html={document.html} label={document.fileName} />
      ) : (
        <SkeletonRows style={styles.loading} />
      )}
      <Footer>
        {document?.isLogoMissing && (
          <Notice
            kind="warning"
            message="Your logo isn’t on this phone yet, so it’s left out. Connect and open this again to include it."
          />
        )}
        {children}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1, padding: PAGE_MARGIN } });
