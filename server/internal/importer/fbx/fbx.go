// Package fbx imports Autodesk FBX files of version 7 (2011 and later), binary and text.
package fbx

import (
	"bytes"
	"context"
	"encoding/binary"
	"math"
	"regexp"
	"strconv"

	"cutaway/server/internal/binread"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assimp"
	"cutaway/server/internal/importer/textscan"
	"cutaway/server/internal/scene"
)

const minVersion = 7100

var (
	binarySignature    = []byte("Kaydara FBX Binary  \x00\x1A\x00")
	textVersionPattern = regexp.MustCompile(`(?s)^\s*(?:;.*?)?FBXHeaderExtension:.*?FBXVersion:\s*(\d+)`)
	upAxesByIndex      = map[float64]scene.UpAxis{0: scene.XUp, 1: scene.YUp, 2: scene.ZUp}
)

// Probe recognises either encoding by its version field.
func Probe(content importer.Content) bool { return readVersion(content.Header) != 0 }

// Import reads an FBX file. Assimp keeps the file's own unit and axes, so they are read here.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	data, err := textscan.ReadFile(source.Path)
	if err != nil {
		return nil, err
	}
	if version := readVersion(data[:min(len(data), importer.HeaderSize)]); version != 0 && version < minVersion {
		return nil, failure.New(failure.VersionNotSupported, "FBX version %d is older than %d", version, minVersion)
	}
	result, err := assimp.Convert(ctx, source, data, assimp.Options{Extension: "fbx", HasNormals: true})
	if err != nil {
		return nil, err
	}
	result.Unit = scene.Centimetre
	if centimetres, found := findSetting(data, "UnitScaleFactor"); found && centimetres > 0 && !math.IsInf(centimetres, 0) {
		result.Unit *= scene.Unit(centimetres)
	}
	if axisIndex, found := findSetting(data, "UpAxis"); found {
		result.UpAxis = upAxesByIndex[axisIndex]
	}
	return result, nil
}

// readVersion returns 0 if header is not the start of an FBX file.
func readVersion(header []byte) int {
	if body, isBinary := bytes.CutPrefix(header, binarySignature); isBinary {
		return int(binread.NewLittleEndian(body).ReadUint32())
	}
	if match := textVersionPattern.FindSubmatch(header); match != nil {
		version, _ := strconv.Atoi(string(match[1])) // The pattern admits only numbers.
		return version
	}
	return 0
}

// findSetting returns a numeric property of GlobalSettings. A property record holds its name, three strings that
// describe its type, and its value.
func findSetting(data []byte, name string) (float64, bool) {
	_, settings, _ := bytes.Cut(data, []byte("GlobalSettings"))
	if !bytes.HasPrefix(data, binarySignature) {
		_, record, found := bytes.Cut(settings, []byte(`"`+name+`"`))
		line := textscan.NewScanner(record).ReadLine()
		value := textscan.NewScanner(line[bytes.LastIndexByte(line, ',')+1:])
		return value.ReadFloat(), found && value.Err() == nil
	}
	encodedName := append(binary.LittleEndian.AppendUint32([]byte("S"), uint32(len(name))), name...)
	_, record, _ := bytes.Cut(settings, encodedName)
	for reader := binread.NewLittleEndian(record); ; {
		switch reader.ReadUint8() {
		case 'S':
			reader.Skip(reader.ReadCount(1))
		case 'D':
			return reader.ReadFloat64(), reader.Err() == nil
		case 'I':
			return float64(reader.ReadInt32()), reader.Err() == nil
		default:
			return 0, false
		}
	}
}
