# Reads the files input-0, input-1, ... in the format INPUT_FORMAT, meshes each part, and writes output.glb in metres.
# occt-draw exits with 0 after a Tcl error, so the last line of output reports the outcome.

proc read_inputs {format input_count} {
    global document
    switch $format {
        step { ReadStep document input-0 }
        iges {
            param read.iges.onlyvisible On
            ReadIges document input-0
        }
        brep {
            XNewDoc document
            XSetLengthUnit document mm
            for {set index 0} {$index < $input_count} {incr index} {
                # An unreadable shape has no root in the output, from which the caller can tell.
                catch {
                    readbrep input-$index shape$index
                    compound shape$index root$index
                    SetName document [XAddShape document root$index] $index
                }
            }
        }
    }
}

# Returns 0.2 mm, kept between 1/2000 and 1/100 of the diagonal of the shape in the global variable "part".
proc calculate_deflection {label} {
    global document part
    if {[catch {
        set diagonal [expr {$::env(INPUT_FORMAT) eq "step" ? double([lindex [GetName document $label] 1]) : 0}]
        if {$diagonal == 0} {
            lassign [bounding part -finite] x0 y0 z0 x1 y1 z1
            set diagonal [expr {sqrt(($x1 - $x0) ** 2 + ($y1 - $y0) ** 2 + ($z1 - $z0) ** 2)}]
        }
    }]} {
        return 0.2
    }
    return [expr {max(min(0.2, $diagonal / 100), $diagonal / 2000, 1e-6)}]
}

# Meshes every part, and returns the number of faces for which that failed.
proc mesh_parts {} {
    global document part
    set failed_face_count 0
    foreach label [XGetTopLevelShapes document] {
        if {[XNbComponents document $label] > 0} continue
        XGetShape part document $label
        catch {incmesh part [calculate_deflection $label] -angular 28.648 -parallel}
        if {[regexp {(\d+) empty faces} [trinfo part] match count]} {
            incr failed_face_count $count
        }
    }
    return $failed_face_count
}

if {[catch {
    pload MODELING OCAFKERNEL XDE
    read_inputs $env(INPUT_FORMAT) $env(INPUT_COUNT)
    set failed_face_count [mesh_parts]
    # "Yup" means that the coordinates are written as they are.
    WriteGltf document output.glb -systemCoordSys Yup -nodeNameFormat product -meshNameFormat empty \
        -mergeFaces [expr {$env(INPUT_FORMAT) ne "brep"}]
} message]} {
    puts "MESH_FAILED $message"
} else {
    puts "MESH_DONE $failed_face_count"
}
