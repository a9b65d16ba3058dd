package codec

// escapeSymbol stands for the next out-of-band value.
const escapeSymbol = 0

type tableEntry struct {
	symbol int
	value  int32
	// countBefore is the sum of the counts of the preceding entries.
	count, countBefore int
	nextTableIndex     int
}

func (e tableEntry) isEscape() bool { return e.symbol == escapeSymbol }

// probabilityTable is a "probability context": the frequency of each symbol.
type probabilityTable []tableEntry

func (t probabilityTable) getTotalCount() int {
	if len(t) == 0 {
		return 0
	}
	return t[len(t)-1].countBefore + t[len(t)-1].count
}

// tableLayout gives the field widths of the entries of a table.
type tableLayout struct {
	entryCount                                          int
	symbolWidth, countWidth, valueWidth, nextTableWidth int
	minimumValue                                        int32
}

func readEntries(input *bitReader, layout tableLayout) probabilityTable {
	if layout.countWidth == 0 {
		return nil
	}
	var table probabilityTable
	for len(table) < layout.entryCount && !input.hasFailed() {
		table = append(table, tableEntry{
			countBefore:    table.getTotalCount(),
			symbol:         input.readUnsigned(layout.symbolWidth),
			count:          input.readUnsigned(layout.countWidth),
			value:          int32(input.readUnsigned(layout.valueWidth)) + layout.minimumValue,
			nextTableIndex: input.readUnsigned(layout.nextTableWidth),
		})
	}
	return table
}

// readTable reads the table of a JT 9 or JT 10 packet.
func (d *Decoder) readTable() probabilityTable {
	input := newByteBitReader(d.reader)
	if d.majorVersion == 9 {
		return readEntries(input, tableLayout{
			entryCount: input.readUnsigned(16), symbolWidth: input.readUnsigned(6), countWidth: input.readUnsigned(6),
			valueWidth: input.readUnsigned(6), minimumValue: input.readSigned(32),
		})
	}
	table := readEntries(input, tableLayout{
		entryCount: input.readUnsigned(16), symbolWidth: 1, countWidth: input.readUnsigned(6),
		valueWidth: input.readUnsigned(7), minimumValue: input.readSigned(32),
	})
	for index := range table {
		table[index].symbol ^= 1 // JT 10 stores only a flag, which is set for the escape symbol.
	}
	return table
}

// readVersion8Tables reads one or two tables. The second takes the value of each symbol from the first.
func (d *Decoder) readVersion8Tables() []probabilityTable {
	tableCount := d.reader.ReadUint8()
	if tableCount != 1 && tableCount != 2 {
		d.reader.Failf("probability table count %d is neither 1 nor 2", tableCount)
	}
	input := newByteBitReader(d.reader)
	first := readEntries(input, tableLayout{
		entryCount: input.readUnsigned(32), symbolWidth: input.readUnsigned(6), countWidth: input.readUnsigned(6),
		valueWidth: input.readUnsigned(6), nextTableWidth: input.readUnsigned(6), minimumValue: input.readSigned(32),
	})
	if tableCount == 1 {
		return []probabilityTable{first}
	}
	second := readEntries(input, tableLayout{
		entryCount: input.readUnsigned(32), symbolWidth: input.readUnsigned(6), countWidth: input.readUnsigned(6),
		nextTableWidth: input.readUnsigned(6),
	})
	valuesBySymbol := make(map[int]int32, len(first))
	for _, entry := range first {
		valuesBySymbol[entry.symbol] = entry.value
	}
	for index := range second {
		second[index].value = valuesBySymbol[second[index].symbol]
	}
	return []probabilityTable{first, second}
}

// valueWriter turns decoded table entries into values.
type valueWriter struct {
	codeText        *bitReader
	values          []int32
	outOfBandValues []int32
}

func newValueWriter(codeText *bitReader, outOfBandValues []int32, valueCount int) *valueWriter {
	return &valueWriter{codeText: codeText, values: make([]int32, 0, valueCount), outOfBandValues: outOfBandValues}
}

func (w *valueWriter) isDone() bool { return len(w.values) == cap(w.values) || w.codeText.hasFailed() }

func (w *valueWriter) writeEntry(entry *tableEntry) {
	switch {
	case !entry.isEscape():
		w.values = append(w.values, entry.value)
	case len(w.outOfBandValues) > 0:
		w.values, w.outOfBandValues = append(w.values, w.outOfBandValues[0]), w.outOfBandValues[1:]
	default:
		w.codeText.packet.Failf("escape symbol at index %d has no out-of-band value", len(w.values))
	}
}
