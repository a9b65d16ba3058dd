package scene

import (
	"fmt"

	"cutaway/server/internal/geom"
)

// Mesh is the geometry of one body. Nodes that point to the same Mesh are instances of it.
type Mesh struct {
	Name string
	// Primitives are welded to each other, so a body may be given face by face.
	Primitives []Primitive
}

// Primitive is an indexed triangle list, counter-clockwise seen from outside.
type Primitive struct {
	Positions []geom.Vec3
	// Normals is empty, or has one entry per position. Missing normals are computed.
	Normals []geom.Vec3
	// VertexColors is empty, or has one entry per position. It takes precedence over Color.
	VertexColors []Color
	Indices      []uint32
	// Color is nil to inherit the colour of the nearest node that has one.
	Color *Color
}

// TriangleCount returns the number of triangles in all primitives.
func (m *Mesh) TriangleCount() int {
	triangleCount := 0
	for index := range m.Primitives {
		triangleCount += len(m.Primitives[index].Indices) / 3
	}
	return triangleCount
}

// AppendStrip adds the triangles of a strip of vertex indices.
func (p *Primitive) AppendStrip(strip []uint32) {
	for index := 2; index < len(strip); index++ {
		if index%2 == 0 {
			p.Indices = append(p.Indices, strip[index-2], strip[index-1], strip[index])
		} else {
			p.Indices = append(p.Indices, strip[index-1], strip[index-2], strip[index])
		}
	}
}

// AppendSequentialStrip adds the triangles of the strip over vertexCount consecutive vertices from firstVertex.
func (p *Primitive) AppendSequentialStrip(firstVertex, vertexCount int) {
	strip := make([]uint32, vertexCount)
	for index := range strip {
		strip[index] = uint32(firstVertex + index)
	}
	p.AppendStrip(strip)
}

// AppendFan adds the triangles of a fan, or convex polygon, of vertex indices.
func (p *Primitive) AppendFan(fan []uint32) {
	for index := 2; index < len(fan); index++ {
		p.Indices = append(p.Indices, fan[0], fan[index-1], fan[index])
	}
}

// Validate checks that the array lengths agree and that every index is in range.
func (p *Primitive) Validate() error {
	vertexCount := len(p.Positions)
	if len(p.Normals) != 0 && len(p.Normals) != vertexCount {
		return fmt.Errorf("normal count %d differs from vertex count %d", len(p.Normals), vertexCount)
	}
	if len(p.VertexColors) != 0 && len(p.VertexColors) != vertexCount {
		return fmt.Errorf("vertex colour count %d differs from vertex count %d", len(p.VertexColors), vertexCount)
	}
	if len(p.Indices)%3 != 0 {
		return fmt.Errorf("index count %d is not a multiple of 3", len(p.Indices))
	}
	for _, index := range p.Indices {
		if int(index) >= vertexCount {
			return fmt.Errorf("vertex index %d exceeds vertex count %d", index, vertexCount)
		}
	}
	return nil
}
