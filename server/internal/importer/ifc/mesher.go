package ifc

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/warning"
)

const (
	inputName = "input.ifc"
	// Every worker loads the whole file, which pays only from minElementsPerWorker on, and bounds their number to
	// maxLoadedBytes divided by the file size.
	minElementsPerWorker = 600
	maxLoadedBytes       = 750 << 20
	// coresPerWorker allows for the thread on which Node optimizes the WebAssembly code.
	coresPerWorker = 2
	// maxRestartCount is how often a worker resumes after an element that crashed or stalled it.
	maxRestartCount = 10
)

// mesher runs the ifc adapter over the elements of a model.
type mesher struct {
	source importer.Source
	// stallTimeout is the least time that one element is allowed.
	stallTimeout time.Duration

	mutex        sync.Mutex
	elementCount int
	elements     map[part21.Entity]element
}

func newMesher(source importer.Source) *mesher {
	return &mesher{source: source, stallTimeout: time.Minute, elements: map[part21.Entity]element{}}
}

// meshElements returns the class and geometry of the model's objects, and adds a warning for each that it left out.
func (m *mesher) meshElements(
	ctx context.Context, building *model, fileSize int, warnings *warning.List,
) (map[part21.Entity]element, error) {
	m.elementCount = len(building.objects)
	workerCount := max(1, min(runtime.GOMAXPROCS(0)/coresPerWorker, m.elementCount/minElementsPerWorker, maxLoadedBytes/fileSize))
	queues := make([][]part21.Entity, workerCount)
	for index, object := range building.objects {
		queues[index%workerCount] = append(queues[index%workerCount], object)
	}
	workers, workerCtx := errgroup.WithContext(ctx)
	for workerIndex, queue := range queues {
		workers.Go(func() error { return m.runWorker(workerCtx, building, workerIndex, queue) })
	}
	if err := workers.Wait(); err != nil {
		return nil, err
	}
	for _, object := range building.objects {
		if len(m.elements[object].placements) == 0 && isDrawn(object) && hasBody(object) {
			warnings.Add(warning.GeometrySkipped, "Left out %s, which could not be meshed.", building.getName(object, "an element"))
		}
	}
	return m.elements, nil
}

// runWorker meshes queue. When the adapter fails on an element, it skips that element and the others of its type.
func (m *mesher) runWorker(ctx context.Context, building *model, workerIndex int, queue []part21.Entity) error {
	for restartCount := 0; len(queue) > 0; restartCount++ {
		output, err := m.runAdapter(ctx, fmt.Sprintf("worker-%d-%d", workerIndex, restartCount), queue)
		if err != nil {
			return err
		}
		m.mutex.Lock()
		if queue = queue[m.readRecords(output, queue):]; len(queue) > 0 {
			failed, failedType := queue[0], building.types[queue[0]]
			queue = slices.DeleteFunc(queue, func(object part21.Entity) bool {
				return object == failed || (failedType.Exists() && building.types[object] == failedType)
			})
		}
		m.source.ReportProgress(float64(len(m.elements)) / float64(m.elementCount))
		m.mutex.Unlock()
		if restartCount == maxRestartCount && len(queue) > 0 {
			return failure.New(failure.ConverterCrashed, "web-ifc failed on more than %d elements", maxRestartCount)
		}
	}
	return nil
}

// runAdapter returns the records that the adapter wrote before it finished, crashed or stalled.
func (m *mesher) runAdapter(ctx context.Context, runName string, queue []part21.Entity) ([]byte, error) {
	ids := make([]int, len(queue))
	for index, object := range queue {
		ids[index] = object.ID()
	}
	idsText, _ := json.Marshal(ids) // Integers always marshal.
	idsPath, outputPath := filepath.Join(m.source.WorkDirectory, runName+".json"), filepath.Join(m.source.WorkDirectory, runName+".bin")
	if err := os.WriteFile(idsPath, idsText, 0o600); err != nil {
		return nil, failure.New(failure.StorageFailed, "%v", err)
	}
	adapterCtx, cancel := context.WithCancel(ctx)
	defer cancel()
	go cancelWhenStalled(adapterCtx, cancel, outputPath, m.stallTimeout)
	_, adapterErr := m.source.RunAdapter(adapterCtx, importer.AdapterCommand{Name: "ifc", Arguments: []string{inputName, idsPath, outputPath}})
	if ctx.Err() != nil {
		return nil, ctx.Err()
	}
	output, err := os.ReadFile(outputPath)
	if err != nil {
		return nil, fmt.Errorf("open the model: %w", cmp.Or(adapterErr, err))
	}
	return output, nil
}

// cancelWhenStalled calls cancel once the file at path exists and has not grown for timeout.
func cancelWhenStalled(ctx context.Context, cancel context.CancelFunc, path string, timeout time.Duration) {
	lastSize := int64(-1)
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(timeout):
		}
		if info, err := os.Stat(path); err == nil {
			if info.Size() == lastSize {
				cancel()
			}
			lastSize = info.Size()
		}
	}
}
