package creotest

// Table collects the faces and edges of a geometry table.
type Table struct{ Faces, Edges []Value }

// Patch is a face whose parameters span a rectangle.
type Patch struct {
	ID               int
	Surface          Value
	MinU, MaxU, MaxV float64
	// NeighbourID is the face across the edge at MaxU, which is taken to be straight, or 0.
	NeighbourID int
}

// NewSurface returns the surface of a face.
func NewSurface(kind string, members ...Value) Value {
	return NewStructure("srf_prim_ptr("+kind+")", members...)
}

// AddPatch adds a face and its four edges, each with segmentCount segments.
func (t *Table) AddPatch(patch Patch, segmentCount int) {
	corners := [][2]float64{{patch.MinU, 0}, {patch.MaxU, 0}, {patch.MaxU, patch.MaxV}, {patch.MinU, patch.MaxV}}
	firstEdgeID := 10 * patch.ID
	for index, start := range corners {
		nextIndex := (index + 1) % len(corners)
		var points []float64
		for step := range segmentCount + 1 {
			end, share := corners[nextIndex], float64(step)/float64(segmentCount)
			u, v := start[0]+share*(end[0]-start[0]), start[1]+share*(end[1]-start[1])
			points = append(points, u, v, u, v)
		}
		members := []Value{
			NewIntegers("crv_id", firstEdgeID+index), NewIntegers("crv_pnt_dir", 1, -1), NewDoubles("crv_pnt_arr", points...),
			NewIntegers("crv_hdr_geom_ptr[0]", patch.ID), NewIntegers("next_crv_hdr_ptr[0]", firstEdgeID+nextIndex),
		}
		if index == 1 {
			members = append(members, NewIntegers("type", 1), NewIntegers("crv_hdr_geom_ptr[1]", patch.NeighbourID))
		}
		t.Edges = append(t.Edges, NewStructure("crv_array", members...))
	}
	contour := NewStructure("frst_cntr_ptr", NewIntegers("frst_cntr_crv_hdr_ptr", firstEdgeID))
	t.Faces = append(t.Faces, NewStructure("srf_array", NewIntegers("geom_id", patch.ID), patch.Surface, contour))
}

// Encode returns the geometry section. otherArrays are further members of the table.
func (t *Table) Encode(otherArrays ...Value) []byte {
	arrays := append([]Value{NewStructure("srf_array", t.Faces...), NewStructure("crv_array", t.Edges...)}, otherArrays...)
	return NewStructure("Sld_VisGeom", NewStructure("active_geom", arrays...)).Encode()
}
