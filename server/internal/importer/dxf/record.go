package dxf

import (
	"bytes"
	"iter"
	"math"
	"slices"
	"strconv"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/geom"
)

// tag is a group code with its value, which is either number or text.
type tag struct {
	code   int
	number float64
	// text is binary data, or a string in the file's encoding.
	text []byte
}

// record is a run of tags. Its getters use the first tag with a code, and return the zero value if there is none.
type record []tag

// handle identifies an object within a file.
type handle uint64

func parseHandle(text []byte) handle {
	value, _ := strconv.ParseUint(string(bytes.TrimSpace(text)), 16, 64) // A malformed handle refers to nothing.
	return handle(value)
}

func (r record) findIndex(code int) int {
	for index := range r {
		if r[index].code == code {
			return index
		}
	}
	return len(r)
}

func (r record) has(code int) bool { return r.findIndex(code) < len(r) }

// sliceBefore returns the tags before the first with code, or all of them.
func (r record) sliceBefore(code int) record { return r[:r.findIndex(code)] }

// sliceFrom returns the tags from the first with code on.
func (r record) sliceFrom(code int) record { return r[r.findIndex(code):] }

// sliceFromText returns the tags from the first whose value is text on.
func (r record) sliceFromText(text string) record {
	if index := slices.IndexFunc(r, func(current tag) bool { return string(bytes.TrimSpace(current.text)) == text }); index >= 0 {
		return r[index:]
	}
	return nil
}

// split yields each run of tags that starts with code.
func (r record) split(code int) iter.Seq[record] {
	return func(yield func(record) bool) {
		for rest := r.sliceFrom(code); len(rest) > 0; {
			length := 1 + rest[1:].findIndex(code)
			if !yield(rest[:length]) {
				return
			}
			rest = rest[length:]
		}
	}
}

func (r record) getFloatOr(code int, defaultValue float64) float64 {
	if index := r.findIndex(code); index < len(r) {
		return r[index].number
	}
	return defaultValue
}

func (r record) getFloat(code int) float64 { return r.getFloatOr(code, 0) }

func (r record) getIntOr(code, defaultValue int) int {
	return int(r.getFloatOr(code, float64(defaultValue)))
}

func (r record) getInt(code int) int { return r.getIntOr(code, 0) }

func (r record) hasFlag(code, mask int) bool { return r.getInt(code)&mask != 0 }

// getAngle converts degrees to radians.
func (r record) getAngle(code int) float64 { return r.getFloat(code) * math.Pi / 180 }

func (r record) getText(code int) []byte {
	if index := r.findIndex(code); index < len(r) {
		return r[index].text
	}
	return nil
}

func (r record) getHandle(code int) handle { return parseHandle(r.getText(code)) }

// getPoint takes the code of X. Those of Y and Z are 10 and 20 higher.
func (r record) getPoint(code int) drawing.Point {
	return drawing.Point{X: r.getFloat(code), Y: r.getFloat(code + 10)}
}

func (r record) getVector(code int) geom.Vec3 {
	return geom.Vec3{X: r.getFloat(code), Y: r.getFloat(code + 10), Z: r.getFloat(code + 20)}
}

// joinTexts concatenates the values of all tags with one of codes.
func (r record) joinTexts(codes ...int) []byte {
	var joined []byte
	for _, current := range r {
		if slices.Contains(codes, current.code) {
			joined = append(joined, current.text...)
		}
	}
	return joined
}

// listValues applies a getter of record to every occurrence of code.
func listValues[T any](tags record, code int, get func(record, int) T) []T {
	var values []T
	for run := range tags.split(code) {
		values = append(values, get(run, code))
	}
	return values
}

// getObjectFrame returns the object coordinate system (OCS) of a planar entity, raised to elevation.
func (r record) getObjectFrame(elevation float64) geom.Matrix {
	frame := newObjectFrame(r.getVector(210))
	frame.Origin = frame.ZAxis.Scale(elevation)
	return frame
}

// newObjectFrame applies the arbitrary axis algorithm. A zero normal stands for +Z.
func newObjectFrame(normal geom.Vec3) geom.Matrix {
	if normal.X == 0 && normal.Y == 0 && normal.Z >= 0 {
		return geom.Identity()
	}
	normal, reference := normal.Normalize(), geom.Vec3{Z: 1}
	if max(math.Abs(normal.X), math.Abs(normal.Y)) < 1.0/64 {
		reference = geom.Vec3{Y: 1}
	}
	return geom.NewFrame(geom.Vec3{}, normal, reference.Cross(normal))
}
