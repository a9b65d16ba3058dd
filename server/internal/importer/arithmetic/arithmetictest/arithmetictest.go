// Package arithmetictest encodes the arithmetic code for fixtures.
package arithmetictest

const (
	quarter = 0x4000
	half    = 2 * quarter
)

// Symbol is a range of Count cumulative counts from CountBefore, out of TotalCount.
type Symbol struct{ CountBefore, Count, TotalCount int }

// Encode returns the code of symbols, one bit per element.
func Encode(symbols []Symbol) []int {
	var bits []int
	low, high, pendingCount := 0, 2*half-1, 0
	writeBit := func(bit int) {
		for bits = append(bits, bit); pendingCount > 0; pendingCount-- {
			bits = append(bits, 1-bit)
		}
	}
	for _, symbol := range symbols {
		size := high - low + 1
		low, high = low+size*symbol.CountBefore/symbol.TotalCount, low+size*(symbol.CountBefore+symbol.Count)/symbol.TotalCount-1
		for low/half == high/half || low >= quarter && high < half+quarter {
			offset := quarter
			if bit := low / half; bit == high/half {
				writeBit(bit)
				offset = bit * half
			} else {
				pendingCount++
			}
			low, high = 2*(low-offset), 2*(high-offset)+1
		}
	}
	for shift := 15; shift >= 0; shift-- {
		writeBit(low >> shift & 1)
	}
	return bits
}
