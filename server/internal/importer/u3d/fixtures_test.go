package u3d_test

import (
	"math/bits"

	"cutaway/server/internal/importer/arithmetic/arithmetictest"
	"cutaway/server/internal/importer/importertest"
)

type fields = importertest.Fields

func encodeString(text string) fields { return fields{uint16(len(text)), text} }

func padToWord(data []byte) []byte { return append(data, make([]byte, -len(data)&3)...) }

func encodeBlock(blockType uint32, values ...any) fields {
	data := fields(values).Encode()
	return fields{blockType, len(data), 0, padToWord(data)}
}

// buildFile returns a file in centimetres.
func buildFile(isCompressed bool, blocks ...any) []byte {
	const headerSize = 44
	profile, body := 0xC, fields(blocks).Encode()
	if isCompressed {
		profile = 0x8
	}
	return fields{encodeBlock(0x00443355, 0, profile, 0, uint64(headerSize+len(body)), 106, 0.01), body}.Encode()
}

func encodeResourceChain(modifier fields) fields {
	return encodeBlock(0xFFFFFF14, padToWord(fields{encodeString("mesh"), 1, 0}.Encode()), 1, modifier)
}

func encodeParent(name string, offsetX float32) fields {
	return fields{encodeString(name), [16]float32{0: 1, 5: 1, 10: 1, 12: offsetX, 15: 1}}
}

func encodeModelNode(parents ...any) fields {
	return encodeBlock(0xFFFFFF22, encodeString("Plate"), len(parents), fields(parents), encodeString("mesh"), 3)
}

// encodeDeclaration declares a mesh without normals, with one shading and a position step of 1.
func encodeDeclaration(finalResolution int) fields {
	return encodeResourceChain(
		encodeBlock(0xFFFFFF31, encodeString("mesh"), 0, 1, [6]int32{}, 1, [3]int32{}, 0, finalResolution, [3]int32{}, [5]float32{1}))
}

// valueWriter writes the values at the end of a mesh block both plain and compressed.
type valueWriter struct {
	plain    []byte
	symbols  []arithmetictest.Symbol
	contexts map[string][]int
}

func (w *valueWriter) writeIndex(index, valueCount int) {
	w.plain = append(w.plain, fields{index}.Encode()...)
	w.symbols = append(w.symbols, arithmetictest.Symbol{CountBefore: index, Count: 1, TotalCount: valueCount})
}

func (w *valueWriter) writeValue(context string, size, value int) {
	const escape = -1
	data := fields{value}.Encode()[:size]
	w.plain = append(w.plain, data...)
	history := append([]int{escape}, w.contexts[context]...)
	w.contexts[context] = append(w.contexts[context], value)
	if symbol := findSymbol(history, value); symbol.Count > 0 {
		w.symbols = append(w.symbols, symbol)
		return
	}
	w.symbols, w.contexts[context] = append(w.symbols, findSymbol(history, escape)), append(w.contexts[context], escape)
	for _, next := range data {
		w.symbols = append(w.symbols, arithmetictest.Symbol{CountBefore: int(bits.Reverse8(next)), Count: 1, TotalCount: 256})
	}
}

func findSymbol(history []int, value int) arithmetictest.Symbol {
	symbol := arithmetictest.Symbol{TotalCount: len(history)}
	for _, earlier := range history {
		if earlier < value {
			symbol.CountBefore++
		} else if earlier == value {
			symbol.Count++
		}
	}
	return symbol
}

func (w *valueWriter) encode(isCompressed bool) []byte {
	if !isCompressed {
		return w.plain
	}
	code := arithmetictest.Encode(w.symbols)
	data := make([]byte, len(code)/8+1)
	for index, bit := range code {
		data[index/8] |= byte(bit) << (index % 8)
	}
	return data
}

// meshPositions are those of the fixture mesh. Each position from the third forms a face with its predecessor and the first.
var meshPositions = [4][3]float32{{0, 0, 0}, {2, 0, 0}, {0, 3, 0}, {0, 0, 4}}

func encodeBaseMesh(isCompressed bool) fields {
	values := valueWriter{contexts: map[string][]int{}}
	for index := 2; index < len(meshPositions); index++ {
		values.writeValue("shading", 4, 0)
		for _, position := range []int{index - 1, index, 0} {
			values.writeIndex(position, len(meshPositions))
		}
	}
	return encodeBlock(0xFFFFFF3B, encodeString("mesh"), 0, 2, len(meshPositions), [4]int32{}, meshPositions, values.encode(isCompressed))
}

// encodeProgressiveMesh splits each position off its predecessor.
func encodeProgressiveMesh(isCompressed bool) fields {
	values := valueWriter{contexts: map[string][]int{}}
	for index, position := range meshPositions {
		if index == 0 {
			values.writeValue("first split", 4, 0)
		} else {
			values.writeIndex(index-1, index)
		}
		for _, context := range []string{"diffuse count", "specular count", "texture count"} {
			values.writeValue(context, 2, 0)
		}
		values.writeValue("face count", 4, index/2)
		if index >= 2 {
			values.writeValue("shading", 4, 0)
			values.writeValue("orientation", 1, 1)
			values.writeValue("third position type", 1, 2)
			values.writeIndex(0, index)
		}
		if index == 3 {
			values.writeValue("move", 1, 0)
		}
		values.writeDifference(meshPositions[max(index-1, 0)], position)
	}
	return encodeBlock(0xFFFFFF3C, encodeString("mesh"), 0, 0, len(meshPositions), values.encode(isCompressed))
}

func (w *valueWriter) writeDifference(start, end [3]float32) {
	signs := 0
	for axis := range start {
		if end[axis] < start[axis] {
			signs |= 1 << axis
		}
	}
	w.writeValue("signs", 1, signs)
	for axis, context := range []string{"x", "y", "z"} {
		w.writeValue(context, 4, int(max(end[axis]-start[axis], start[axis]-end[axis])))
	}
}
