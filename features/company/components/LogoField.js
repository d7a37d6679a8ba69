import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import MediaImage from '../../../components/MediaImage';
import { RADII } from '../../../constants/layout';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { pickLogo } from '../services/companyCommands';

function LogoPreview({ logo }) {
  if (!logo) return <IconTile icon="image-outline" tone="blue" size={48} />;
  if (logo.key)
    return <MediaImage storageKey={logo.key} contentFit="contain" style={styles.preview} />;
  return (
    <Image
      source={{ uri: logo.uri }}
      accessibilityLabel=""
      contentFit="contain"
      style={styles.preview}
    />
  );
}

/** The form's `logo` is `{ key }` when saved, `{ uri }` when just picked, or null. */
export default function LogoField({ form }) {
  const { value: logo, onChange } = useController({ control: form.control, name: 'logo' }).field;
  const [pick] = useBusyCommand(pickLogo);

  async function chooseLogo() {
    const { value: uri } = await pick();
    if (uri) onChange({ uri });
  }

  return (
    <Card>
      <ListRow
        title={logo ? 'Change logo' : 'Add your logo'}
        subtitle="Shown on quotes and handovers"
        leading={<LogoPreview logo={logo} />}
        trailingControl={
          logo && (
            <IconButton
              icon="trash-outline"
              label="Remove logo"
              color="danger"
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={chooseLogo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { width: 48, height: 48, borderRadius: RADII.tile } });
