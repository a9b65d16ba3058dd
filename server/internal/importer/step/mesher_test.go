package step_test

import (
	"bytes"
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/importer/step"
	"cutaway/server/internal/importer/step/steptest"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/warning"
)

// writeFakeDraw returns a program that runs a shell command on the shard "input-0", and then the real occt-draw.
func writeFakeDraw(t *testing.T, command string) string {
	path := filepath.Join(t.TempDir(), "occt-draw")
	script := fmt.Sprintf("#!/bin/sh\n%s\nexec %s \"$@\"\n", command, importertest.DiscoverTools(t).OCCTDraw)
	require.NoError(t, os.WriteFile(path, []byte(script), 0o700))
	return path
}

func importGearbox(t *testing.T, shardCount int) *optimize.Model {
	data, err := os.ReadFile(filepath.Join(importertest.FindServerDirectory(t), "dev", "samples", "gearbox.step"))
	require.NoError(t, err)
	return importertest.MustImport(t, step.NewImporter(shardCount, time.Hour, importertest.DiscoverTools(t).OCCTDraw), "gearbox.step", data)
}

func TestGearbox(t *testing.T) {
	sharded := importGearbox(t, 4)

	t.Run("equals the unsharded conversion", func(t *testing.T) {
		unsharded := importGearbox(t, 1)

		require.Equal(t, unsharded.Components, sharded.Components)
		for index, instance := range unsharded.Instances {
			assert.Equal(t, instance.Geometry.Colors[0], sharded.Instances[index].Geometry.Colors[0])
		}
	})
	t.Run("has only closed parts", func(t *testing.T) {
		assert.Equal(t, 93, sharded.CountLeaves())
		for _, component := range sharded.Components {
			assert.Equal(t, component.IsLeaf, component.Closed, component.Name)
		}
	})
	t.Run("has part numbers and materials", func(t *testing.T) {
		expected := []scene.Property{{Name: "Part number", Value: "Main shaft"}, {Name: "Material", Value: "Steel C45"}}
		assert.Equal(t, expected, importertest.FindComponent(t, sharded, "Main shaft").Properties)
	})
	t.Run("keeps transparency", func(t *testing.T) {
		assert.Equal(t, []string{"C8E6F54D"}, importertest.ListHexColors(sharded, "Window pane"))
	})
}

func TestRepeatedBodyIsMeshedOnce(t *testing.T) {
	file := steptest.NewFile()
	frame := file.AddPart("Frame")
	for index := range 300 {
		file.Place(frame, addCube(file, fmt.Sprint("Beam ", index)), geom.Vec3{X: 20 * float64(index)})
	}
	logPath := filepath.Join(t.TempDir(), "bodies")
	importScene := step.NewImporter(4, time.Hour, writeFakeDraw(t, "grep FACETED_BREP input-0 >> "+logPath))

	model := importertest.MustImport(t, importScene, "frame.step", file.Finish())

	log, err := os.ReadFile(logPath)
	require.NoError(t, err)
	assert.Equal(t, 1, bytes.Count(log, []byte("\n")))
	assert.Equal(t, 300, model.CountLeaves())
}

func TestSplitBodyIsOneClosedPartWithItsColors(t *testing.T) {
	file := steptest.NewFile()
	box := file.AddBox(geom.Vec3{}, cubeSize)
	file.SetColor(box.SolidID, "blue")
	file.SetColor(box.FaceIDs[3], "red")
	file.AddPart("Cube", box.SolidID)

	model := importertest.MustImport(t, step.ImportSplit, "cube.step", file.Finish())

	require.Len(t, model.Instances, 1)
	assert.True(t, model.Components[0].Closed)
	assert.Equal(t, []string{"0000FFFF", "FF0000FF"}, importertest.ListHexColors(model))
}

func buildFileWithMarkedBody() []byte {
	file := steptest.NewFile()
	frame := file.AddPart("Frame")
	file.Place(frame, addCube(file, "Plain"), geom.Vec3{})
	file.Place(frame, file.AddPart("Intricate", file.AddBox(geom.Vec3{}, geom.NewVec3(1, 1, 7777)).SolidID), geom.Vec3{})
	return file.Finish()
}

func TestBodyThatCrashesConverterIsLeftOutAndListed(t *testing.T) {
	importScene := step.NewImporter(1, time.Hour, writeFakeDraw(t, "grep -q 7777 input-0 && exit 139"))

	model := importertest.MustImport(t, importScene, "frame.step", buildFileWithMarkedBody())

	assert.Equal(t, []string{"Frame", "  Plain"}, importertest.FormatTree(model))
	assert.Equal(t, warning.List{
		{Code: warning.GeometrySkipped, Detail: "Left out a body of Intricate that could not be meshed."},
	}, model.Warnings)
}

func TestConverterThatStallsOnEveryBodyTimesOut(t *testing.T) {
	importScene := step.NewImporter(1, 20*time.Millisecond, writeFakeDraw(t, "exec sleep 600"))

	_, err := importertest.Import(t, importScene, "frame.step", importertest.Files{"frame.step": buildFileWithMarkedBody()})

	importertest.RequireFailure(t, failure.ConversionTimeout, err)
}

func TestBodyWithFewFacesIsSplitByItsByteCount(t *testing.T) {
	data := steptest.BuildBoxPart("Block", geom.NewVec3(10, 20, 30))

	actual, err := step.CountPieces(t.Context(), importertest.NewSource(t, "", nil), data, 1000)

	require.NoError(t, err)
	assert.Equal(t, 6, actual)
}
