package codec

type huffmanNode struct {
	count int
	// entry is nil for an inner node, whose children are indexed by the next bit.
	entry    *tableEntry
	children [2]*huffmanNode
}

func decodeHuffman(codeText *bitReader, table probabilityTable, outOfBandValues []int32, valueCount int) []int32 {
	if len(table) == 0 {
		codeText.packet.Failf("Huffman table for %d values is empty", valueCount)
		return nil
	}
	root := buildHuffmanTree(table)
	output := newValueWriter(codeText, outOfBandValues, valueCount)
	for !output.isDone() {
		node := root
		for node.entry == nil {
			node = node.children[codeText.readUnsigned(1)]
		}
		output.writeEntry(node.entry)
	}
	return output.values
}

func buildHuffmanTree(table probabilityTable) *huffmanNode {
	var nodes nodeHeap
	for index := range table {
		nodes.push(&huffmanNode{count: table[index].count, entry: &table[index]})
	}
	for len(nodes) > 1 {
		first, second := nodes.pop(), nodes.pop()
		nodes.push(&huffmanNode{count: first.count + second.count, children: [2]*huffmanNode{second, first}})
	}
	return nodes[0]
}

// nodeHeap is a binary min-heap. The codes depend on its order of equal counts, which container/heap does not share:
// pop sinks a node below children of the same count.
type nodeHeap []*huffmanNode

func (h *nodeHeap) push(node *huffmanNode) {
	*h = append(*h, node)
	nodes := *h
	for index := len(nodes) - 1; index > 0 && nodes[(index-1)/2].count > node.count; index = (index - 1) / 2 {
		nodes[index], nodes[(index-1)/2] = nodes[(index-1)/2], node
	}
}

func (h *nodeHeap) pop() *huffmanNode {
	nodes := *h
	smallest := nodes[0]
	nodes[0] = nodes[len(nodes)-1]
	nodes = nodes[:len(nodes)-1]
	for parent, child := 0, 1; child < len(nodes); parent, child = child, 2*child+1 {
		if child+1 < len(nodes) && nodes[child].count > nodes[child+1].count {
			child++
		}
		if nodes[parent].count < nodes[child].count {
			break
		}
		nodes[parent], nodes[child] = nodes[child], nodes[parent]
	}
	*h = nodes
	return smallest
}
