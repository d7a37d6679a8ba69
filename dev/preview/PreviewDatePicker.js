import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import Button from '../../components/Button';
import Sheet from '../../components/sheets/Sheet';
import { FONTS } from '../../constants/typography';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { padding: 12, fontSize: 16, fontFamily: FONTS.regular };

export default function PreviewDatePicker({ title, mode, value, onSelect, onClose }) {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type={mode}
        aria-label={`Choose ${mode}`}
        value={text}
        style={INPUT_STYLE}
        onChange={(event) => setText(event.target.value)}
      />
      <Button
        label="Done"
        disabled={!text}
        onPress={() => onSelect(parse(text, PATTERNS[mode], value))}
      />
    </Sheet>
  );
}
