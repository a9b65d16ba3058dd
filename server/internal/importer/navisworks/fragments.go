package navisworks

import (
	"cmp"
	"fmt"
	"math/bits"
	"slices"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/scene"
)

const (
	appearanceHasMaterial = 0x01
	appearanceHasAsset    = 0x20
	// Each of these flags adds one word of render state to an appearance.
	appearanceStateFlags = 0x02 | 0x04 | appearanceSplitFlag | 0x40
	// Before splitFlagVersion, flag 0x02 also stands for appearanceSplitFlag.
	appearanceSplitFlag = 0x08
	splitFlagVersion    = 405

	// minOpacity keeps clear glass visible.
	minOpacity = 0.2
)

// fragment places one geometry record in the world, in one colour.
type fragment struct {
	// pathIndex is the position of its leaf in a pre-order walk of the selection tree.
	pathIndex   int
	recordIndex int
	transform   geom.Matrix
	color       *scene.Color
}

type geometryReference struct {
	center      geom.Vec3
	recordIndex int
}

// readFragments returns the fragments in the order of the selection tree.
func readFragments(file *container) ([]*fragment, error) {
	content, _, err := file.readChunk(fragmentsChunk)
	if err != nil {
		return nil, err
	}
	reader := file.newObjectReader(content)
	fragmentCount := reader.ReadCount(wordSize)
	if fragmentCount > 0 && reader.peekWord(0) == 0 {
		reader.skipWords(1) // Some writers store a 64-bit count.
	}
	var fragments []*fragment
	for index := range fragmentCount {
		next := readPointer[*fragment](reader)
		if next == nil {
			reader.Failf("object is not a fragment")
		}
		if reader.Err() != nil {
			return nil, fmt.Errorf("read fragment %d: %w", index, reader.Err())
		}
		fragments = append(fragments, next)
	}
	slices.SortStableFunc(fragments, func(left, right *fragment) int { return cmp.Compare(left.pathIndex, right.pathIndex) })
	return fragments, reader.Err()
}

func (r *objectReader) readFragment() *fragment {
	r.skipDoubles(1)
	r.skipWords(3) // Primitive count and flags.
	pathIndex := r.readInt()
	pose, color, reference := readPointer[*geom.Matrix](r), readPointer[*scene.Color](r), readPointer[geometryReference](r)
	if pose == nil {
		pose = new(geom.NewTranslation(reference.center))
	}
	return &fragment{pathIndex: pathIndex, recordIndex: reference.recordIndex, transform: *pose, color: color}
}

func (r *objectReader) readPose(class int) *geom.Matrix {
	pose := geom.Identity()
	if class == classAffinePose {
		for _, axis := range []*geom.Vec3{&pose.XAxis, &pose.YAxis, &pose.ZAxis} {
			*axis = r.ReadVec3Float32()
			r.skipWords(1)
		}
		r.skipWords(1) // The skipped words are the last row of a 4x4 matrix.
	}
	pose.Origin = r.readVector()
	if class == classRigidPose || class == classScaledPose {
		pose = pose.Multiply(geom.NewQuaternionRotation(r.readDouble(), r.readDouble(), r.readDouble(), r.readDouble()))
	}
	if class == classScaledPose {
		pose = pose.Multiply(geom.NewUniformScale(r.readDouble()))
	}
	return &pose
}

func (r *objectReader) readAppearance() *scene.Color {
	var color *scene.Color
	flags := r.ReadUint32()
	if flags&appearanceHasMaterial != 0 {
		color = readPointer[*scene.Color](r)
	}
	if flags&appearanceHasAsset != 0 {
		r.skipAssetSlot()
	}
	if r.version < splitFlagVersion {
		flags = flags&^appearanceSplitFlag | flags<<2&appearanceSplitFlag
	}
	r.skipWords(bits.OnesCount32(flags & appearanceStateFlags))
	return color
}

func (r *objectReader) readMaterial() *scene.Color {
	r.skipWords(3) // Ambient colour.
	diffuse := r.ReadVec3Float32()
	r.skipWords(7) // Specular colour, emissive colour and shininess.
	return new(scene.NewColor(diffuse.X, diffuse.Y, diffuse.Z, max(1-r.readFloat(), minOpacity)))
}

func (r *objectReader) readGeometryReference() geometryReference {
	r.skipWords(6) // Bounds.
	center := r.readVector()
	r.skipWords(2) // Size and checksum.
	return geometryReference{center: center, recordIndex: r.readInt() - 1}
}
