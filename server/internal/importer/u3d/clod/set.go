package clod

import "slices"

// indexSet is a set in ascending order. The format counts and visits members from the greatest.
type indexSet []int

func (s indexSet) contains(member int) bool {
	_, found := slices.BinarySearch(s, member)
	return found
}

func (s *indexSet) add(member int) {
	if index, found := slices.BinarySearch(*s, member); !found {
		*s = slices.Insert(*s, index, member)
	}
}

func (s *indexSet) remove(member int) {
	if index, found := slices.BinarySearch(*s, member); found {
		*s = slices.Delete(*s, index, index+1)
	}
}

// readMember reads the rank of a member of set and returns that member.
func (s *stream) readMember(context *histogram, set indexSet) int {
	rank := s.readValue(context, uint32Size)
	if rank >= len(set) {
		s.block.Failf("local index %d exceeds set size %d", rank, len(set))
		return 0
	}
	return set[len(set)-1-rank]
}
