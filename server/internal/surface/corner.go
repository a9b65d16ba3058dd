package surface

import "cutaway/server/internal/geom"

// Corner is the end of an edge. The ends that meet at a vertex are joined, which gives them one exact position.
type Corner struct {
	position geom.Vec3
	// parent links the joined corners into a union-find tree.
	parent *Corner
}

// NewCorners returns the start and the end of an edge's polyline.
func NewCorners(polyline []geom.Vec3) [2]*Corner {
	return [2]*Corner{{position: polyline[0]}, {position: polyline[len(polyline)-1]}}
}

// Position returns the position that all joined corners share.
func (c *Corner) Position() geom.Vec3 { return c.findRoot().position }

// Join gives other, and the corners joined to it, the position of c.
func (c *Corner) Join(other *Corner) {
	if root, otherRoot := c.findRoot(), other.findRoot(); root != otherRoot {
		otherRoot.parent = root
	}
}

func (c *Corner) findRoot() *Corner {
	for ; c.parent != nil; c = c.parent {
		if c.parent.parent != nil {
			c.parent = c.parent.parent
		}
	}
	return c
}
