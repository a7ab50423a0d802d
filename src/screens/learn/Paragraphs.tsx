import { StyleSheet } from 'react-native';
import { Typography } from '../../components/Typography';

export function Paragraphs({ text }: { text: string }) {
  return text.split('\n\n').map((paragraph, index) => (
    <Typography key={index} style={styles.paragraph}>
      {paragraph}
    </Typography>
  ));
}

const styles = StyleSheet.create({
  paragraph: { fontSize: 17, lineHeight: 26 },
});
