package convert

import "sync"

// The percentage at which each stage is complete.
const (
	percentDetected  = 3
	percentImported  = 75
	percentOptimized = 88
	percentPackaged  = 100
)

// progressReporter forwards strictly increasing percentages, one at a time.
type progressReporter struct {
	onProgress  func(percent int)
	mutex       sync.Mutex
	lastPercent int
}

func (p *progressReporter) reportPercent(percent int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.onProgress != nil && percent > p.lastPercent {
		p.lastPercent = percent
		p.onProgress(percent)
	}
}

func (p *progressReporter) reportImportFraction(fraction float64) {
	p.reportPercent(percentDetected + int(min(fraction, 1)*(percentImported-percentDetected)))
}
