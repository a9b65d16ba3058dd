package clod

const (
	escapeSymbol = 0
	maxSymbol    = 0xFFFF
	// rescaleThreshold is the total count at which all counts are halved.
	rescaleThreshold = 0x1FFF
	bucketSize       = 128
)

// histogram holds the adaptive symbol counts of one context. Buckets keep the search for a symbol short.
type histogram struct {
	totalCount   int
	bucketTotals []int
	buckets      []*[bucketSize]uint16
}

// findSymbol returns the symbol whose range contains cumulativeCount, which is below totalCount.
func (h *histogram) findSymbol(cumulativeCount int) (symbol, countBefore, count int) {
	bucketIndex := 0
	for ; countBefore+h.bucketTotals[bucketIndex] <= cumulativeCount; bucketIndex++ {
		countBefore += h.bucketTotals[bucketIndex]
	}
	counts, index := h.buckets[bucketIndex], 0
	for ; countBefore+int(counts[index]) <= cumulativeCount; index++ {
		countBefore += int(counts[index])
	}
	return bucketIndex*bucketSize + index, countBefore, int(counts[index])
}

func (h *histogram) addSymbol(symbol int) {
	if symbol > maxSymbol {
		return
	}
	if h.totalCount >= rescaleThreshold {
		h.halveCounts()
		h.addSymbol(escapeSymbol)
	}
	bucketIndex := symbol / bucketSize
	for len(h.buckets) <= bucketIndex {
		h.buckets, h.bucketTotals = append(h.buckets, nil), append(h.bucketTotals, 0)
	}
	if h.buckets[bucketIndex] == nil {
		h.buckets[bucketIndex] = new([bucketSize]uint16)
	}
	h.buckets[bucketIndex][symbol%bucketSize]++
	h.bucketTotals[bucketIndex]++
	h.totalCount++
}

func (h *histogram) halveCounts() {
	for bucketIndex, counts := range h.buckets {
		if counts == nil {
			continue
		}
		for index, count := range counts {
			counts[index] = count / 2
			h.bucketTotals[bucketIndex] -= int(count - count/2)
			h.totalCount -= int(count - count/2)
		}
	}
}
