package codec

import (
	"sort"

	"cutaway/server/internal/importer/arithmetic"
)

func decodeArithmetic(codeText *bitReader, tables []probabilityTable, outOfBandValues []int32, valueCount int) []int32 {
	decoder := arithmetic.NewDecoder(func() int { return codeText.readUnsigned(1) })
	output := newValueWriter(codeText, outOfBandValues, valueCount)
	for tableIndex := 0; !output.isDone(); {
		if tableIndex >= len(tables) || tables[tableIndex].getTotalCount() == 0 || tables[tableIndex].getTotalCount() > maxValueBudget {
			codeText.packet.Failf("probability table %d is missing or has an invalid total count", tableIndex)
			return nil
		}
		table := tables[tableIndex]
		count := decoder.PeekCount(table.getTotalCount())
		entry := &table[sort.Search(len(table), func(index int) bool { return table[index].countBefore > count })-1]
		decoder.RemoveSymbol(entry.countBefore, entry.count, table.getTotalCount())
		// The escape symbol of the second table yields no value: it returns to the first table.
		if tableIndex > 0 && entry.isEscape() {
			tableIndex = 0
			continue
		}
		output.writeEntry(entry)
		tableIndex = entry.nextTableIndex
	}
	return output.values
}
