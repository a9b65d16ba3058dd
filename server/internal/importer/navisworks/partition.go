package navisworks

import (
	"math"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

// unitsByCode follows the Units enumeration of the Navisworks API. After the inch come yard, kilometre, mile,
// micrometre, mil and microinch.
var unitsByCode = []scene.Unit{
	scene.Metre, scene.Centimetre, scene.Millimetre, scene.Foot, scene.Inch, 914.4, 1e6, 1_609_344, 1e-3, 25.4e-3, 25.4e-6,
}

const (
	// lastVersionWithoutNorth is the newest format seen whose partitions end with the source path.
	lastVersionWithoutNorth = 103
	unitVectorTolerance     = 1e-6
)

// coordinateSystem is that of a partition: the file itself, or a model that was appended to it.
type coordinateSystem struct {
	unit scene.Unit
	up   geom.Vec3
}

func readFileCoordinateSystem(file *container) (coordinateSystem, error) {
	content, _, err := file.readChunk(partitionChunk)
	if err != nil {
		return coordinateSystem{}, err
	}
	reader := file.newObjectReader(content)
	return reader.readCoordinateSystem(), reader.Err()
}

// readCoordinateSystem advances to the next coordinate system. The lights before it have no published length, so it is
// recognised by its structure: a loader name, a unit code, and up and front as unit vectors.
func (r *objectReader) readCoordinateSystem() coordinateSystem {
	for ; r.Err() == nil; r.skipWords(1) {
		if r.peekWord(0) < nullLength || r.peekWord(0) > r.Remaining() {
			continue
		}
		candidate := stream{new(*r.Reader)}
		candidate.skipStrings(1) // Loader.
		candidate.skipWords(1)   // Format version.
		unitCode, hasOrientation := candidate.ReadUint32(), candidate.readInt() == 1
		up, front := candidate.readVector(), candidate.readVector()
		if int(unitCode) < len(unitsByCode) && hasOrientation && isUnitVector(up) && (isUnitVector(front) || front == geom.Vec3{}) {
			r.SeekTo(candidate.Offset())
			return coordinateSystem{unit: unitsByCode[unitCode], up: up}
		}
	}
	return coordinateSystem{}
}

func isUnitVector(vector geom.Vec3) bool { return math.Abs(vector.Length()-1) < unitVectorTolerance }

func (r *objectReader) skipPartitionSource() {
	for range 2 {
		r.skipWords(1)
		r.skipStrings(1) // The second is the path of the source file.
	}
	if r.version > lastVersionWithoutNorth {
		r.skipDoubles(3)
	}
	if r.hasElements {
		r.skipDoubles(4) // Plan bounds.
		r.skipWords(r.ReadCount(wordSize))
	}
}
