// Package arithmetic is the 16-bit arithmetic decoder of Witten, Neal and Cleary, which JT and U3D both use.
package arithmetic

const (
	registerWidth = 16
	registerMask  = 1<<registerWidth - 1
	halfRange     = 0x8000
	quarterRange  = 0x4000
)

// Decoder tracks the interval of the code. The caller supplies the frequencies of the symbols.
type Decoder struct {
	readBit         func() int
	low, high, code int
}

// NewDecoder starts decoding. It keeps 16 bits ahead of the symbols that it has removed.
func NewDecoder(readBit func() int) *Decoder {
	decoder := &Decoder{readBit: readBit, high: registerMask}
	for range registerWidth {
		decoder.code = decoder.code<<1 | readBit()
	}
	return decoder
}

// PeekCount returns the cumulative count, from 0 to totalCount-1, that lies in the range of the next symbol.
func (d *Decoder) PeekCount(totalCount int) int {
	return ((d.code-d.low+1)*totalCount - 1) / (d.high - d.low + 1)
}

// RemoveSymbol consumes the symbol whose range, of count values from countBefore, contains the result of PeekCount.
func (d *Decoder) RemoveSymbol(countBefore, count, totalCount int) {
	intervalSize := d.high - d.low + 1
	d.high = d.low + intervalSize*(countBefore+count)/totalCount - 1
	d.low += intervalSize * countBefore / totalCount
	for {
		if (d.low^d.high)&halfRange != 0 {
			if d.low&quarterRange == 0 || d.high&quarterRange != 0 {
				return
			}
			// The interval is converging on the midpoint, so the second bit is shifted out instead of the first.
			d.code ^= quarterRange
			d.low &= quarterRange - 1
			d.high |= quarterRange
		}
		d.low = d.low << 1 & registerMask
		d.high = (d.high<<1 | 1) & registerMask
		d.code = (d.code<<1 | d.readBit()) & registerMask
	}
}
